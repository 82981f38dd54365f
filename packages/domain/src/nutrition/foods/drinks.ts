// index.ts explains the columns and credits the source.
export const drinks = `
94000100|Water|tap water;still water;pani|glass|250|0|0|0|0||
92410210|Sparkling water|soda water;fizzy water;seltzer;club soda|can|330|0|0|0|0||
92101000|Coffee, black|filter coffee;americano|mug|240|1|0.12|0|0.02||
92103000|Coffee, instant||mug|240|3|0.1|0.63|0||
92130010|Coffee with milk|white coffee|mug|240|14|0.15|1.88|0.71|dairy|
92130000|Coffee with milk and sugar||mug|240|27|0.15|5.11|0.7|dairy|92130010
92111010|Decaf coffee||mug|240|0|0.1|0|0||
92101610|Espresso||shot|30|9|0.12|1.67|0.18||
92101810|Macchiato||cup|60|23|1.18|2.71|0.83|dairy|
92101900|Latte|caffè latte;café latte;flat white|medium cup|360|43|2.81|4.35|1.61|dairy|92101901;92101000
92101901|Skinny latte||medium cup|360|30|2.87|4.37|0.1|dairy|
92101903|Plant milk latte|oat latte;soya latte;almond latte;soy latte|medium cup|360|28|0.97|2.81|1.36|gluten;nuts|
92101904|Flavoured latte|vanilla latte;caramel latte|medium cup|360|55|2.72|7.49|1.57|dairy|92101901
92161000|Cappuccino||medium cup|360|27|1.71|2.75|0.99|dairy|92161001
92161001|Skinny cappuccino||medium cup|360|19|1.75|2.76|0.07|dairy|
92101950|Mocha||medium cup|360|64|2.56|10.22|1.47|dairy|92161001
92102400|Iced coffee, black|cold brew|medium cup|360|1|0.09|0|0.02||
92102500|Iced latte||medium cup|360|27|1.75|2.81|1.01|dairy|
92101920|Frappé|Frappuccino|medium cup|360|68|1.56|13.4|0.93|dairy|92102500;92102400
92302000|Tea, black|cup of tea;English breakfast tea;Earl Grey|mug|240|1|0|0.3|0||
92306800|Chai, with milk and sugar|masala chai;tea with milk and sugar;milk tea;chai latte|mug|240|51|1.58|8.95|1.05|dairy|92302000
92303010|Green tea||mug|240|1|0.22|0|0||
92306000|Herbal tea|peppermint tea;mint tea;rooibos;fruit tea|mug|240|1|0|0.2|0||
92306700|Camomile tea|chamomile tea|mug|240|1|0|0.2|0||
92306850|Ginger tea||mug|240|1|0.02|0.18|0.01||
92308020|Iced tea, unsweetened||glass|360|1|0|0.3|0||
92308000|Iced tea, sweet||glass|360|32|0|7.94|0.02||92308020
92306910|Bubble tea|boba|cup|480|55|0.39|10.35|1.39|dairy|92308020
92306920|Kombucha||bottle|330|16|0.1|3.98|0.01||
11512010|Hot chocolate|cocoa|mug|250|91|2.73|16.53|1.54|dairy|11514310
11514310|Hot chocolate, light||mug|250|31|1.26|5.87|0.24|dairy|
11526000|Malted milk|Horlicks;Ovaltine|mug|250|66|3.19|8.64|2.05|dairy;gluten|
61210000|Orange juice|juice;OJ|glass|248|47|0.77|10.17|0.34||61119010
64104010|Apple juice||glass|248|48|0.09|11.34|0.25||63101000
64124020|Pineapple juice||glass|248|53|0.36|12.87|0.12||63141010
64116020|Grape juice||glass|248|66|0.18|15.73|0.28||63123000
61201220|Grapefruit juice||glass|248|40|0.56|8.35|0.48||
92530510|Cranberry juice drink||glass|248|54|0|13.52|0.1||92410210
64126000|Pomegranate juice||glass|248|54|0.15|13.13|0.29||
64132010|Prune juice||glass|248|71|0.61|17.45|0.03||
64204010|Mango nectar|mango juice|glass|248|51|0.11|13.12|0.06||63129010
74301100|Tomato juice||glass|248|23|0.86|4.32|0.29||
73105010|Carrot juice||glass|248|40|0.95|9.28|0.15||
74303000|Vegetable juice|V8|glass|248|22|0.93|3.87|0.31||
42403010|Coconut water|nariyal pani|glass|248|18|0.22|4.24|0||
92612010|Sugar cane juice||glass|248|74|0|20.17|0||42403010
64134015|Fruit smoothie|smoothie|glass|300|54|0.61|12.67|0.35||63311050
11553110|Fruit smoothie with milk|banana smoothie|glass|300|66|2.32|11.98|1.1|dairy|
78101125|Green smoothie||glass|300|63|1.09|13.78|0.37||
11542100|Chocolate milkshake|milkshake|cup|350|150|3.7|20.36|6.66|dairy|11553110
11542200|Vanilla milkshake|strawberry milkshake|cup|350|148|3.37|19.59|6.52|dairy|11553110
95120010|Protein shake|protein drink|bottle|330|61|6.59|0.85|3.38|dairy|
95120020|Protein shake, light||bottle|330|138|5.38|17.29|5.38|dairy|
95110000|Meal replacement shake|SlimFast|bottle|330|57|3.32|7.74|1.93|dairy|
95120000|Nutrition drink|Ensure;Boost|bottle|250|105|3.8|16.88|2.53|dairy|
95230000|Whey protein powder|protein powder|scoop|30|352|78.13|6.25|1.56|dairy|
95230010|Soya protein powder|plant protein powder;vegan protein powder;soy protein powder|scoop|30|388|55.56|28.89|5.56||
92410310|Cola|Coke;Coca-Cola;Pepsi;soda;soft drink;fizzy drink|can|330|42|0|10.36|0.25||92410320;92410210
92410320|Diet cola|Diet Coke;Coke Zero;Diet Pepsi;Pepsi Max;diet soda|can|330|2|0.11|0.29|0.03||
92410510|Lemon-lime or orange soda|Sprite;7UP;Fanta;fizzy lemonade|can|330|40|0.05|10.14|0.02||92410520;92410210
92410520|Diet lemon-lime soda|Sprite Zero;diet lemonade|can|330|0|0.1|0|0||
92410610|Ginger ale||can|330|34|0|8.76|0||92410620
92410620|Diet ginger ale||can|330|0|0.1|0|0||
92410710|Root beer||can|330|41|0|10.6|0||92410320
92410110|Tonic water||small bottle|200|34|0|8.8|0||92410210
92510955|Lemonade|nimbu pani|glass|248|46|0|12.08|0||92410520;92410210
92511015|Fruit squash, diluted|cordial;fruit drink;orange squash|glass|248|64|0|16.03|0||92550620
92550620|Fruit squash, sugar-free||glass|248|4|0.01|1.45|0||
95311000|Energy drink|Red Bull;Monster|can|250|43|0.46|10.23|0||95313200
95313200|Energy drink, sugar-free||can|250|4|0.25|0.7|0.08||
95321000|Sports drink|Gatorade;Powerade;Lucozade Sport|bottle|500|26|0|6.43|0||95323000
95323000|Sports drink, low calorie||bottle|500|8|0.05|1.94|0.01||
95330100|Electrolyte drink|oral rehydration solution;ORS|glass|250|10|0|2.45|0||
93101000|Beer|lager;ale;pint of beer|bottle|355|43|0.46|3.55|0|gluten;alcohol|93102000
93102000|Light beer||bottle|355|29|0.24|1.64|0|gluten;alcohol|
93102300|Strong beer|IPA;craft beer|bottle|355|58|0.9|0.27|0|gluten;alcohol|93102000
92803000|Alcohol-free beer|non-alcoholic beer|bottle|355|37|0.21|8.05|0.12|gluten;alcohol|
93106500|Cider|hard cider|bottle|355|56|0|5.92|0|alcohol|93106600
93106600|Hard seltzer||can|355|24|0.07|0.55|0|alcohol|
93401010|Red wine|wine;merlot|glass|175|85|0.07|2.61|0|alcohol|93405000
93401020|White wine|wine;chardonnay;sauvignon blanc|glass|175|82|0.07|2.6|0|alcohol|93405000
93401030|Rosé wine||glass|175|83|0.36|3.8|0|alcohol|93405000
93401005|Sparkling wine|prosecco;champagne;cava|glass|125|75|0.07|2.31|0|alcohol|
93405000|Wine spritzer||glass|175|49|0.04|1.62|0|alcohol|
93404550|Sangria||glass|175|85|0.04|7.23|0.02|alcohol|
93502000|Whisky|whiskey;bourbon;Scotch|shot|42|231|0|0|0|alcohol|
93505000|Vodka||shot|42|231|0|0|0|alcohol|
93503000|Gin||shot|42|231|0|0|0|alcohol|
93504000|Rum||shot|42|231|0|0|0|alcohol|
93501000|Brandy|cognac|shot|42|231|0|0|0|alcohol|
93505100|Tequila||shot|42|231|0|0|0|alcohol|
93201010|Cream liqueur|Baileys|shot|42|296|0.15|33.48|2.74|dairy;alcohol|
93301060|Gin and tonic|G&T|glass|210|84|0|6.57|0|alcohol|93301211
93301211|Vodka and soda||glass|210|59|0|0|0|alcohol|
93301190|Rum and cola||glass|210|89|0|7.8|0.19|alcohol|93301191
93301191|Rum and diet cola||glass|210|60|0.08|0.22|0.02|alcohol|
93301100|Margarita|cocktail|glass|210|122|0.08|16.06|0.08|alcohol|93301211
93301125|Mojito||glass|210|61|0.09|2.45|0.03|alcohol|
93301200|Piña colada||glass|210|151|0.36|19.48|2.14|alcohol|93301211
93301110|Martini||glass|90|201|0.07|0.15|0|alcohol|
`;
