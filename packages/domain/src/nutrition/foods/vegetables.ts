// index.ts explains the columns and credits the source.
export const vegetables = `
71103010|Potatoes, boiled|aloo;potatoes, steamed|serving|170|93|1.95|21.46|0.1||
71508001|Baked potato|jacket potato|potato|200|93|2.49|21.05|0.13||
71501000|Mashed potato|mash|serving|200|114|2.15|17.6|4.07|dairy|71103010
71104030|Roast potatoes|roasties;roasted potatoes|serving|170|126|1.87|20.45|4.25||71103125
71103125|New potatoes, boiled|baby potatoes;new potatoes, steamed|serving|170|93|2.49|21.07|0.13||
71400990|French fries|chips;fries|serving|120|225|2.5|23.23|14.07||71401020;71103125
71401020|Oven chips|oven fries;potato wedges|serving|120|158|2.75|25.55|5.48||71103125
71402500|Cheesy chips|cheese fries;loaded fries|serving|170|260|3.33|29.76|14.22|dairy|71401020
71508005|Baked potato with butter|jacket potato with butter|potato|215|125|2.41|20.01|4.22|dairy|71508001
71508020|Baked potato with cheese|jacket potato with cheese|potato|240|153|4.09|17.43|7.69|dairy|71508001
71404000|Hash browns||serving|110|217|2.62|28.23|11.48||71103125
71505000|Potato tots|tater tots|serving|110|237|1.9|24.4|15.46||71103125
71403020|Fried potatoes|home fries;sauté potatoes|serving|150|197|1.92|18.4|13.03||71103010
71305015|Potato gratin|dauphinoise;scalloped potatoes|serving|200|168|7.13|13.51|9.63|dairy;gluten|71103010
71603010|Potato salad||serving|140|168|1.51|15.81|11.14|egg|71603015;71103125
71603015|Potato salad with light mayonnaise||serving|140|105|1.41|16.98|3.65|egg|
71701000|Potato pancake|latke;rösti|pancake|60|196|4.47|20.64|10.8|egg;gluten|
71503010|Potato patty|potato cake;aloo tikki|patty|60|171|3.89|13.49|11.32|dairy;egg;gluten|
73403010|Sweet potato, baked|shakarkandi;yam|potato|150|82|1.64|17.98|0.39||
73410200|Sweet potato fries||serving|120|192|2.27|37.45|9.39||73403010
74101000|Tomato|cherry tomatoes;tamatar|tomato|123|20|0.82|4.04|0.31||
74201003|Canned tomatoes|chopped tomatoes;tinned tomatoes|half can|200|43|0.82|3.23|3.04||
74206000|Sun-dried tomatoes||serving|20|258|14.11|55.76|2.97||
73101010|Carrot, raw|gajar;carrot sticks;baby carrots|carrot|61|44|0.87|9.68|0.24||
73102211|Carrots, boiled|carrots, steamed|serving|80|50|0.98|10.67|0.36||
72201211|Broccoli, boiled|broccoli, steamed|serving|80|41|2.67|6.51|0.35||
72201100|Broccoli, raw||serving|80|39|2.57|6.27|0.34||
72125100|Spinach, raw|palak;baby spinach|handful|30|27|2.85|2.41|0.62||
72125211|Spinach, boiled|palak;saag;spinach, steamed|serving|90|33|3.41|3.1|0.7||
72125230|Creamed spinach||serving|90|90|2.39|6.11|6.09|dairy;gluten|72125211
75111000|Cucumber|kheera|serving|80|16|0.62|2.95|0.18||
75113000|Lettuce|iceberg lettuce|serving|50|20|0.92|3.69|0.1||
72116000|Romaine lettuce|cos lettuce;little gem|serving|50|21|0.98|4.06|0.07||
75113080|Rocket|arugula|handful|20|25|2.58|3.65|0.66||
75143000|Garden salad, no dressing|salad;side salad;mixed salad|bowl|110|24|1.07|4.58|0.2||
75114000|Salad leaves|green salad;mixed greens|handful|40|21|1.31|3.43|0.21||
72116150|Caesar salad, no dressing||bowl|110|77|4|7.49|3.41|dairy;gluten|
75146000|Greek salad, no dressing||bowl|160|48|2.75|4.35|2.26|dairy|
75148010|Cobb salad, no dressing||bowl|250|93|11.32|2.65|4.33|meat;pork;dairy;egg|
74506000|Tomato and cucumber salad|kachumber|serving|120|122|0.52|6.35|10.18||
75142600|Cucumber salad||serving|120|34|0.5|6.79|0.13||
14670000|Caprese salad|mozzarella and tomato salad|serving|120|139|7.17|3.86|10.87|dairy|
75141000|Coleslaw|slaw|serving|100|117|0.94|10.45|7.98|egg|75142600;75143000
75117020|Onion, raw|red onion;pyaz|onion half|55|38|0.86|8.46|0.08||
75221011|Onions, cooked||serving|60|47|1.29|10.96|0.12||
75117010|Spring onion|scallion;green onion|onion|15|32|1.83|7.34|0.19||
75415022|Onion rings||serving|90|352|4.19|39.94|19.82|dairy;egg;gluten|75306998
75111500|Garlic|lahsun|clove|3|143|6.62|28.2|0.38||
75122200|Red pepper|pepper;bell pepper;capsicum;sweet pepper|pepper|120|31|0.9|6.65|0.13||
75122100|Green pepper|bell pepper;capsicum;shimla mirch|pepper|120|23|0.72|4.78|0.11||
75306998|Peppers and onions, cooked||serving|90|37|1.06|8.38|0.12||
75121000|Chilli pepper|chilli;green chilli;hot pepper;mirchi;chili pepper;chili;green chili|pepper|15|34|1.39|7.66|0.4||
75511050|Jalapeños||tablespoon|15|26|0.86|5.53|0.38||
75115000|Mushrooms, raw||serving|70|31|2.9|4.13|0.35||
75219011|Mushrooms, cooked||serving|80|39|3.61|5.15|0.43||
75414030|Breaded mushrooms|fried mushrooms|serving|80|222|4.63|21.9|12.91|dairy;egg;gluten|75219011
75224022|Peas|green peas;garden peas;frozen peas;matar|serving|80|78|5.14|14.22|0.27||
75216111|Sweetcorn|corn;corn on the cob;sweet corn;maize;bhutta|cob|90|86|3.26|18.64|1.35||
75216113|Canned sweetcorn|canned corn;tinned sweetcorn;tinned corn|serving|80|67|2.29|14.34|1.22||
75205021|Green beans, boiled|string beans;French beans;runner beans;green beans, steamed|serving|80|42|2.05|7.7|0.29||
75214011|Cauliflower, boiled|gobi;cauliflower rice;cauliflower, steamed|serving|80|26|1.99|5.16|0.29||
75107000|Cauliflower, raw||serving|80|25|1.92|4.97|0.28||
75211020|Cabbage, boiled|patta gobi;cabbage, steamed|serving|80|32|1|6.63|0.24||
75103000|Cabbage, raw||serving|80|31|0.96|6.38|0.23||
75105000|Red cabbage||serving|80|34|1.24|6.79|0.21||
75213020|Savoy cabbage, cooked||serving|80|51|2.02|6.16|2.75||
75210010|Pak choi, cooked|bok choy;Chinese cabbage|serving|80|14|1.56|2.26|0.21||
75209011|Brussels sprouts, boiled|sprouts;brussels sprouts, steamed|serving|80|45|3.51|9.3|0.31||
72119211|Kale, boiled|kale, steamed|serving|80|46|3.13|4.74|1.6||
72119190|Kale, raw||handful|25|43|2.92|4.42|1.49||
72107211|Collard greens, boiled|spring greens;collard greens, steamed|serving|80|34|3.24|5.81|0.65||
72122211|Mustard greens, boiled|sarson;mustard greens, steamed|serving|80|29|3.07|5.01|0.45||
72104220|Chard, cooked|Swiss chard|serving|80|44|1.88|3.9|2.95||
75202011|Asparagus, boiled|asparagus, steamed|serving|80|21|2.36|4.16|0.13||
75217010|Aubergine, cooked|brinjal;baingan;eggplant, cooked|serving|80|27|1.05|6.3|0.19||
75412010|Fried aubergine|fried eggplant|serving|80|218|3.66|22.33|12.82|dairy;egg;gluten|75217010
75233011|Courgette, cooked|summer squash;marrow;zucchini, cooked|serving|80|21|1.3|4.1|0.35||
75128010|Courgette, raw|courgetti;zoodles;zucchini, raw|serving|80|17|1.21|3.11|0.32||
75220011|Okra, cooked|bhindi;lady finger;ladies fingers|serving|80|35|2.07|7.99|0.2||
75414500|Fried okra||serving|80|219|3.88|22.37|12.84|dairy;egg;gluten|75220011
73303010|Butternut squash, cooked|squash;winter squash|serving|80|37|0.89|8.82|0.35||
73201020|Pumpkin, cooked|kaddu|serving|80|52|1.05|6.77|2.84||
75233220|Spaghetti squash, cooked||cup|155|49|0.65|6.26|2.8||
75208011|Beetroot, boiled|beets;chukandar;beetroot, steamed|serving|80|45|1.67|9.93|0.18||
75500210|Pickled beetroot|pickled beets|serving|40|65|0.8|16.28|0.08||
75222020|Parsnips, cooked||serving|80|92|1.29|16.47|2.84||
75228020|Swede, cooked|rutabaga;neeps|serving|80|63|1.13|8.98|2.9||
75234021|Turnip, cooked|shalgam|serving|80|54|0.95|6.7|2.84||
75218400|Leeks, cooked||serving|80|88|1.57|14.74|3.05||
75208310|Bitter gourd, cooked|karela;bitter melon|serving|80|41|0.82|4.19|2.72||
75235750|Ash gourd, cooked|winter melon|serving|80|36|0.4|2.95|2.74||
75127750|Mangetout|snow peas;sugar snap peas|serving|80|42|2.8|7.55|0.2||
75101000|Bean sprouts|moong sprouts|serving|80|30|3.04|5.94|0.18||
75109010|Fennel||serving|80|31|1.24|7.3|0.2||
75112000|Kohlrabi||serving|80|27|1.7|6.2|0.1||
75100750|Artichoke||serving|80|53|2.89|11.95|0.34||
75311012|Mixed vegetables, boiled|vegetables;veg;mixed veg;veggies;mixed vegetables, steamed|serving|80|65|2.85|13.05|0.15||
75340010|Stir-fry vegetables|vegetable stir fry|serving|150|50|2.07|9.93|0.3||
75316050|Ratatouille||bowl|200|67|1.09|5.77|4.73||
71900100|Plantain, cooked||serving|150|122|1.3|31.8|0.35||
71930120|Cassava, cooked|yuca;mogo|serving|150|191|1.42|39.62|3.03||
71962040|Taro, cooked|arbi|serving|150|141|1.57|27.55|2.95||
75109000|Celery||stick|40|17|0.49|3.32|0.16||
75125000|Radishes|mooli|handful|45|16|0.68|3.4|0.1||
72130100|Watercress||handful|30|11|2.3|1.29|0.1||
75109550|Coriander leaves|cilantro;dhania|sprinkle|4|23|2.13|3.67|0.52||
75119000|Parsley||sprinkle|4|36|2.97|6.33|0.79||
75109400|Basil||sprinkle|4|23|3.15|2.65|0.64||
75232000|Seaweed, dried|nori|pack|5|298|31.84|52.39|4.01||
75510010|Green olives|olives|serving|30|145|1.03|3.84|15.32||
75510020|Black olives|olives|serving|30|116|0.84|6.04|10.9||
75503010|Gherkin|pickle;dill pickle|gherkin|35|14|0.48|1.99|0.43||
75230000|Sauerkraut||serving|50|40|0.9|4.16|2.53||
75502520|Kimchi||serving|50|15|1.1|2.4|0.5|fish;shellfish|
`;
