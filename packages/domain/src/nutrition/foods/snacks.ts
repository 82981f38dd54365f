// index.ts explains the columns and credits the source.
export const snacks = `
71200100|Crisps|potato chips;chips;ready salted crisps|small bag|28|532|6.39|53.83|33.98||54403010;71200400
71200140|Flavoured crisps|salt and vinegar crisps;cheese and onion crisps|small bag|28|487|6.51|55.92|31.06|dairy|54403010
71200400|Baked crisps|baked potato chips|small bag|28|469|5|71.4|18.2||
71200300|Stacked crisps|Pringles|small bag|28|543|4.61|55.21|35.17|gluten|54403010
71220000|Vegetable crisps|veggie chips|small bag|28|495|4.72|59.2|26.56||54403010
54401075|Tortilla chips|corn chips|small bag|28|472|7.1|67.78|20.68||54403010
54401110|Cheese tortilla chips|Doritos|small bag|28|519|7.36|60.81|27.42|dairy|54403010
54401055|Cheese puffs|Cheetos;Wotsits|small bag|28|567|5.46|54.54|36.54|dairy|54403010
71905410|Plantain chips||small bag|28|531|2.28|63.84|29.59||54403010
54402700|Pitta chips|pita chips|small bag|28|457|11.79|68.26|15.2|gluten|
54406200|Prawn crackers|shrimp crackers|small bag|28|426|7.14|59.09|17.86|shellfish|54318500
54408015|Pretzels||small bag|28|384|10.04|80.39|2.93|gluten|
54408400|Soft pretzel||pretzel|115|345|8.01|69.38|4|dairy;gluten|
54402200|Snack mix||handful|28|504|6.87|63.11|25.79|dairy;gluten;nuts|54403010
41304000|Wasabi peas||handful|28|432|14.11|62.2|14.11|gluten|
54403010|Popcorn, air-popped||bowl|20|385|12.89|77.47|4.52||
54403056|Popcorn, buttered|microwave popcorn|bowl|35|518|9.13|54.99|30.57|dairy|54403010
54403005|Cinema popcorn|movie popcorn|small tub|100|656|4.96|31.65|58.78|dairy|54403010
54403110|Toffee popcorn|caramel corn;sweet popcorn|bowl|40|428|3.77|78.47|12.7|dairy|54403010
54318500|Rice cake||cake|9|392|7.1|81.1|4.3||
54001000|Crackers|cream crackers|serving|20|510|6.64|61.3|26.43|gluten|54305010
54301030|Butter crackers|Ritz|serving|20|510|6.64|61.3|26.43|gluten|54305010
54304000|Cheese crackers||serving|30|489|10.93|59.42|22.74|dairy;gluten|54305010
54325000|Saltines|saltine crackers|serving|15|418|9.46|74.05|8.64|gluten|
54336000|Water biscuits|water crackers|serving|15|384|7.14|72.81|7.14|gluten|
54305010|Crispbread|Ryvita|pair|20|366|7.9|82.2|1.3|gluten|
54102050|Oatcakes||pair|20|455|7.3|70.73|16.4|gluten|
54319000|Rice crackers||serving|20|416|10|82.64|5||
54307000|Matzo||sheet|28|395|10|83.7|1.4|gluten|
51184000|Breadsticks|grissini|serving|15|412|12|68.4|9.5|gluten|
53712100|Cereal bar|granola bar;muesli bar|bar|35|471|10.1|64.4|19.8|dairy;gluten;nuts|63101000
53712000|Oat bar|flapjack|bar|45|389|6.67|75.47|6.67|dairy;gluten|63107010
53710810|Fruit and nut bar||bar|40|502|13.89|43.74|32.28|honey;nuts|
53720610|Protein bar||bar|50|412|30.34|38.4|15.17|dairy;gluten;nuts|
53720200|Energy bar|Clif bar|bar|68|346|14.71|65.44|5.88|gluten;nuts|63107010
53729000|Meal replacement bar||bar|55|386|22.36|55.22|9.94|dairy;gluten;nuts|
`;
