// index.ts explains the columns and credits the source.
export const pulsesAndNuts = `
41201020|Baked beans|beans;beans in tomato sauce|half can|200|94|4.75|21.14|0.37||
41305050|Dal|daal;dhal;dahl;dal tadka;dal fry;toor dal;moong dal;masoor dal|bowl|200|145|8.6|19.17|4.31|dairy|
41305000|Lentils, boiled|red lentils;green lentils;masoor;lentils, cooked|serving|120|115|8.97|20.01|0.38||
41302020|Chickpeas, boiled|garbanzo beans;chana;chole;chickpeas, cooked|serving|120|163|8.81|27.26|2.58||
41106020|Kidney beans, boiled|rajma;red beans;kidney beans, cooked|serving|120|126|8.62|22.66|0.5||
41102020|Black beans, boiled|black beans, cooked|serving|120|131|8.81|23.57|0.54||
41104020|Pinto beans, boiled|borlotti beans;pinto beans, cooked|serving|120|142|8.96|26.06|0.65||
41101120|White beans, boiled|cannellini beans;haricot beans;navy beans;white beans, cooked|serving|120|138|9.67|24.94|0.35||
41102990|Butter beans|lima beans|serving|120|165|7.25|19.4|6.86||
41102210|Broad beans|fava beans|serving|120|161|7.06|18.26|6.88||
41108010|Mung beans|moong;green gram|serving|120|156|6.52|17.8|6.86||
41300990|Black-eyed peas|lobia;black-eyed beans|serving|120|166|7.18|19.29|7||
41303000|Split peas, boiled|mushy peas;pease pudding;split peas, cooked|serving|120|117|8.29|20.97|0.39||
41107010|Soya beans|soy beans|serving|120|218|16.92|7.77|14.84||
41420020|Edamame||serving|80|140|11.54|8.63|7.58||
41205010|Refried beans||serving|120|90|4.98|13.55|2.01|pork|
41203030|Black bean salad||serving|120|94|3.08|12.61|3.85||
75302080|Three-bean salad|bean salad|serving|120|109|3.52|13|5||
41205070|Hummus|houmous|serving|30|243|7.35|14.9|17.1||
41209000|Falafel||three-piece serving|51|514|8.28|28.96|41.19|gluten|
41420010|Tofu|bean curd|serving|100|61|7.17|1.18|3.69||
41421010|Fried tofu||serving|100|270|18.82|8.86|20.18||41420010
41440000|Soya mince, dry|textured vegetable protein;TVP;soya chunks;soy mince, dry;soy chunks|serving|25|366|51.1|32.9|3.33||
59003000|Seitan, fried||serving|85|359|12.8|61.25|7.23|gluten|
41810600|Meat-free chicken|vegetarian chicken|serving|85|224|23.64|3.64|12.73|egg;gluten|
41811800|Meat-free meatballs|vegetarian meatballs|serving|100|197|21|8|9|egg;gluten|
41810400|Vegetarian sausage|veggie sausage|sausage|45|255|20.28|8.09|18.16|egg;gluten|
41811890|Veggie patty|bean patty|patty|70|177|15.7|14.27|6.3|egg;gluten|
42101000|Almonds|badam|handful|28|626|21.45|20.03|51.09|nuts|
42101110|Salted almonds|roasted almonds|handful|28|601|20.13|20.18|53.43|nuts|
42110000|Mixed nuts|nuts|handful|28|610|19.59|20.9|53.82|nuts|
42116000|Walnuts|akhrot|handful|28|730|14.56|10.91|69.74|nuts|
42104000|Cashews|cashew nuts;kaju|handful|28|574|15.31|32.69|46.35|nuts|
42111000|Peanuts|groundnuts;moongphali|handful|28|587|24.35|21.26|49.66|nuts|
42111100|Salted peanuts|roasted peanuts|handful|28|599|28.03|15.26|52.5|nuts|41420020
42111500|Honey roast peanuts|honey roasted peanuts|handful|28|574|20.7|30.02|45.25|honey;nuts|41420020
42114130|Pistachios|pista|handful|28|572|21.05|28.28|45.82|nuts|
42112000|Pecans||handful|28|750|9.96|12.7|73.28|nuts|
42107000|Hazelnuts||handful|28|628|14.95|16.7|60.75|nuts|
42102000|Brazil nuts||handful|28|659|14.32|11.74|67.1|nuts|
42109100|Macadamia nuts||handful|28|716|7.79|12.83|76.08|nuts|
42105000|Chestnuts||handful|28|245|3.17|52.96|2.2|nuts|
42501000|Trail mix|fruit and nut mix|handful|28|454|10.9|51.06|26.83|nuts|
42113000|Pine nuts||tablespoon|10|673|13.69|13.08|68.37|nuts|
43108010|Chia seeds||tablespoon|10|486|16.54|42.12|30.74||
43104000|Flaxseed|linseed;flax seeds;alsi|tablespoon|10|545|18.04|34.36|37.28||
43101150|Pumpkin seeds|pepitas|tablespoon|10|574|29.84|14.71|49.05||
43102000|Sunflower seeds||tablespoon|10|582|19.33|24.07|49.8||
43103000|Sesame seeds|til|tablespoon|10|631|20.45|11.73|61.21||
43107000|Mixed seeds|seeds|tablespoon|10|580|21.96|21.73|49.61||
42106020|Shredded coconut, sweetened||tablespoon|10|456|3.13|51.85|27.99||
42202000|Peanut butter|PB|tablespoon|16|598|22.21|22.31|51.36|nuts|
42200500|Almond butter|nut butter|tablespoon|16|641|20.67|21.11|52.72|nuts|
42201000|Cashew butter||tablespoon|16|609|12.12|30.3|53.03|nuts|
43103300|Tahini||tablespoon|16|697|19.71|14.18|62.4||
`;
