// index.ts explains the columns and credits the source.
export const dairyAndEggs = `
11112110|Semi-skimmed milk|milk;2% milk;reduced fat milk;toned milk|glass|244|50|3.36|4.9|1.9|dairy|
11111000|Whole milk|milk;full fat milk;full cream milk;doodh|glass|244|61|3.27|4.63|3.2|dairy|11112110;11320100
11113000|Skimmed milk|milk;skim milk;fat-free milk;nonfat milk|glass|244|34|3.43|4.92|0.08|dairy|
11112210|Low-fat milk|1% milk|glass|244|43|3.38|5.18|0.95|dairy|
11114330|Lactose-free milk||glass|244|50|3.36|4.9|1.9|dairy|
11116000|Goat’s milk||glass|244|69|3.56|4.45|4.14|dairy|
11115300|Buttermilk|chaas|glass|244|43|3.46|4.81|1.08|dairy|
11115400|Kefir||glass|244|52|3.59|7.48|0.96|dairy|
11360200|Oat milk||glass|244|45|0.66|5.37|2.33|gluten|
11320100|Soya milk, unsweetened|soy milk, unsweetened|glass|244|38|3.55|1.29|2.12||
11320000|Soya milk, sweetened|soy milk, sweetened|glass|244|53|3.41|5.22|2.05||11320100
11350020|Almond milk, unsweetened||glass|244|15|0.55|0.34|1.22|nuts|
11350000|Almond milk, sweetened||glass|244|30|0.53|4.31|1.18|nuts|11350020
11360000|Rice milk||glass|244|47|0.28|9.17|0.97||
42401010|Coconut milk, canned|coconut milk, tinned|quarter can|100|230|2.29|5.54|23.84||
11370000|Coconut milk drink||glass|244|31|0.21|2.92|2.08||
11511000|Chocolate milk||glass|244|65|3.44|10.98|0.83|dairy|11112110
11211050|Evaporated milk||splash|30|134|6.81|10.04|7.56|dairy|
11220000|Condensed milk||serving|38|321|7.91|54.4|8.7|dairy|11211050
11411100|Yoghurt, plain|natural yoghurt;curd;dahi;yogurt, plain;natural yogurt|pot|170|78|3.82|5.57|4.48|dairy|11411200
11411200|Low-fat yoghurt, plain|low-fat yogurt, plain|pot|170|63|5.25|7.04|1.55|dairy|
11411300|Fat-free yoghurt, plain|fat-free yogurt, plain;nonfat yoghurt, plain;nonfat yogurt, plain|pot|170|50|4.23|8.08|0.09|dairy|
11411400|Greek yoghurt, plain|Greek yogurt, plain|pot|170|94|8.78|4.75|4.39|dairy|11411420
11411410|Greek yoghurt, low-fat|Greek yogurt, low-fat|pot|170|67|10.2|3.6|1.36|dairy|
11411420|Greek yoghurt, fat-free|0% Greek yoghurt;skyr;Greek yogurt, fat-free;0% Greek yogurt;Greek yoghurt, nonfat;Greek yogurt, nonfat|pot|170|59|10.3|3.64|0.37|dairy|
11434010|Greek yoghurt with fruit|Greek yogurt with fruit|pot|170|91|9.11|10.78|1.33|dairy|11411420
11432000|Fruit yoghurt|strawberry yoghurt;fruit yogurt;strawberry yogurt|pot|170|93|4.57|15.69|1.34|dairy|11411420
11434200|Vanilla yoghurt|vanilla yogurt|pot|170|82|4.51|13.02|1.36|dairy|11411200
11436000|Yoghurt drink|drinking yoghurt;sweet lassi;yogurt drink;drinking yogurt|bottle|200|74|3.65|12.55|1.07|dairy|11115300
41420380|Soya yoghurt|soya yogurt;soy yoghurt;soy yogurt|pot|150|90|4.83|12.27|2.63||
42401100|Coconut yoghurt|coconut yogurt|pot|150|108|2.37|12.91|5.61||
11446000|Yoghurt parfait|yoghurt with granola;yogurt parfait;yogurt with granola|pot|200|104|5.25|16.08|2.18|dairy;gluten;nuts|
31103010|Egg, boiled or poached|hard boiled egg;soft boiled egg;anda|egg|50|143|12.4|0.96|9.96|egg|
31105030|Egg, fried||egg|55|192|11.56|0.9|15.81|egg|31103010
32130020|Scrambled eggs|egg bhurji|two-egg serving|110|182|11.61|0.9|14.64|dairy;egg|32130070
32130010|Omelette|omelet|two-egg serving|110|192|11.56|0.9|15.81|egg|32130070
32130070|Omelette, no added fat|omelet, no added fat|two-egg serving|110|143|12.36|0.96|9.93|egg|
32130110|Cheese omelette|cheese omelet|omelette|135|212|12.64|1.4|17.36|dairy;egg|32130500
32130310|Ham and cheese omelette|ham and cheese omelet|omelette|150|215|13.26|1.42|17.39|pork;dairy;egg|32130500
32130500|Vegetable omelette|frittata;mushroom omelette;vegetable omelet;mushroom omelet|omelette|140|129|11.18|1.58|8.69|egg|
32131200|Spanish omelette|potato omelette;Spanish omelet;potato omelet|slice|150|172|10.41|2.97|13.18|egg|
31108110|Egg white, cooked||white|33|52|10.67|2.35|0|egg|
31111010|Egg yolk, cooked||yolk|17|327|16.15|1.02|28.71|egg|
32400080|Egg white omelette|egg white omelet|omelette|110|52|10.67|2.35|0|egg|
32101500|Eggs Benedict||muffin half|150|288|13.81|8.48|22.1|pork;dairy;egg;gluten|31103010
32102000|Devilled egg||half|31|198|11.52|1.07|15.9|egg|
32103000|Egg mayonnaise|egg salad;egg mayo|serving|100|257|10.26|1.01|23.14|egg|31103010
32105180|Huevos rancheros||plate|200|121|6.68|8.85|6.65|dairy;egg|
14104100|Cheddar|cheese;cheddar cheese;grated cheese|slice|28|409|23.3|2.44|34|dairy|14104110;14204010
14104110|Cheddar, reduced fat|light cheese|slice|28|316|27.35|2.67|20.41|dairy|
14107010|Mozzarella|mozzarella cheese|slice|28|296|23.7|4.44|20.4|dairy|
14107030|Mozzarella, part skim|string cheese|slice|28|296|23.7|4.44|20.4|dairy|
14104400|Feta|feta cheese|serving|28|273|19.71|5.58|19.08|dairy|
14103020|Brie|brie cheese|serving|28|334|20.75|0.45|27.68|dairy|
14103010|Camembert||serving|28|300|19.8|0.46|24.26|dairy|
14101010|Blue cheese|Stilton;Roquefort;Gorgonzola|serving|28|353|21.4|2.34|28.74|dairy|14104400
14104700|Goat’s cheese|chèvre|serving|28|364|21.58|0.12|29.84|dairy|
14105010|Gouda|Edam|slice|28|356|24.94|2.22|27.44|dairy|
14105200|Gruyère||slice|28|413|29.81|0.36|32.34|dairy|
14109010|Swiss cheese|Emmental|slice|28|393|27|1.44|31|dairy|
14106200|Monterey Jack|pepper jack cheese|slice|28|392|22.62|1.9|32.63|dairy|
14108400|Provolone||slice|28|357|23.45|2.45|28.13|dairy|
14410110|Processed cheese|American cheese;cheese slice|slice|21|340|16.79|7.16|27.16|dairy|
14108020|Parmesan|parmesan cheese;parmigiano|sprinkle|10|412|29.87|8.36|28.75|dairy|
14110050|Paneer|Indian cheese|serving|60|299|15.86|22.46|15.52|dairy|41420010
14133000|Queso fresco||serving|28|298|18.88|2.96|23.36|dairy|
14200100|Cottage cheese||serving|110|82|11|4.31|2.3|dairy|
14204010|Cottage cheese, low-fat||serving|110|82|11|4.31|2.3|dairy|
14203010|Quark|dry curd cheese|serving|110|72|10.34|6.66|0.29|dairy|
14201500|Ricotta||serving|60|148|9.6|6|9.46|dairy|
14301010|Cream cheese|soft cheese;Philadelphia|serving|30|343|5.79|4.56|33.49|dairy|14303010
14303010|Cream cheese, light||serving|30|264|9.09|5.59|22.66|dairy|
14420100|Cheese spread||serving|30|290|16.41|8.73|21.23|dairy|
14660200|Mozzarella sticks||serving|90|325|14.75|25.14|18.33|dairy;egg;gluten|14107030
81100500|Butter|makhan|pat|10|743|0.85|0.06|82.2|dairy|81101520
81101520|Butter, light||pat|10|499|3.3|0|55.1|dairy|
81204000|Ghee|clarified butter|tablespoon|13|876|0.28|0|99.48|dairy|
81102000|Margarine|spread|pat|10|579|0.17|0.82|65.04|dairy|81104010
81104010|Margarine, light|low-fat spread|pat|10|346|0.33|1.22|37.91|dairy|
12130100|Double cream|cream;heavy cream;whipping cream;malai|serving|30|343|2.02|3.8|35.56|dairy|12110100
12110100|Single cream|cream;light cream|serving|30|195|2.96|3.66|19.1|dairy|
12120100|Half and half||serving|30|131|3.13|4.3|11.5|dairy|
12140000|Whipped cream||serving|30|346|1.9|9.49|33.45|dairy|
12310100|Sour cream|soured cream|serving|30|196|3.07|5.56|17.99|dairy|12310350
12310350|Sour cream, light||serving|30|136|3.5|7.1|10.6|dairy|
12210200|Coffee creamer|coffee whitener|tablespoon|15|136|1|11.38|9.97|dairy|
`;
