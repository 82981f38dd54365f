// index.ts explains the columns and credits the source.
export const dishes = `
27146150|Chicken curry|curry;chicken tikka masala;butter chicken;chicken korma;chicken jalfrezi|bowl|240|107|6.48|6.54|6.48|meat;dairy|
27146155|Chicken curry with rice||plate|400|116|4.96|15.12|4|meat;dairy|
27116100|Beef curry||bowl|240|113|7.57|6.53|6.57|beef;dairy|
27150320|Fish curry||bowl|240|93|4.94|6.65|5.42|fish;dairy|
75440600|Vegetable curry|sabzi;sabji;veg curry|bowl|240|86|1.6|8.81|5.27|dairy|
75440610|Vegetable curry with rice||plate|400|103|2.03|16.48|3.27|dairy|
41311030|Lentil curry||bowl|240|111|3.68|12.33|5.65|dairy|
41311040|Dal with rice|dal chawal;dal bhat|plate|400|118|3.28|18.6|3.5|dairy|
58160805|Khichdi|rice with lentils;khichri;mujadara|bowl|250|150|5.5|21.43|4.83|dairy|
41311020|Sambar|sambhar|bowl|200|86|4.33|11.77|2.71||
72125310|Palak paneer|saag paneer|bowl|200|101|5.42|4.28|7.02|dairy|
72125500|Chana saag|chickpea and spinach curry|bowl|200|89|4.1|8.79|4.33|dairy|
27243100|Chicken biryani|biryani|plate|300|104|7.15|13.55|2.38|meat;dairy|
27213010|Meat biryani|lamb biryani;mutton biryani|plate|300|145|8.5|12.19|6.79|beef;dairy|27243100;58160000
58160000|Vegetable biryani|veg biryani|plate|300|109|1.93|17.91|3.2|dairy|
58124500|Samosa||samosa|75|310|5.14|33.16|17.47|dairy;gluten|55702000;41311000
75440400|Pakora|bhaji;onion bhaji;pakoda;bhajiya|serving|80|125|4.92|16.24|4.77|gluten|41311000
58175000|Vada|medu vada;wada|vada|60|266|12.75|33.25|9.73||55702000
41311000|Poppadom, grilled|papad;papadum|poppadom|10|371|25.56|59.87|3.25||
58106225|Cheese pizza|pizza;margherita pizza|slice|120|266|11.39|33.33|9.69|dairy;gluten|58106320
58106555|Pepperoni pizza||slice|120|282|11.74|31.98|11.91|beef;pork;dairy;gluten|58106320
58106220|Thin-crust cheese pizza||slice|90|266|11.39|33.33|9.69|dairy;gluten|
58106320|Thin-crust vegetable pizza||slice|90|234|9.96|29.86|8.37|dairy;gluten|
58106325|Vegetable pizza|veggie pizza|slice|130|242|10.31|30.71|8.69|dairy;gluten|58106320
58106625|Meat pizza|sausage pizza|slice|130|280|11.5|30.62|12.35|beef;pork;dairy;gluten|58106320
58106725|Supreme pizza||slice|130|248|11.5|28.38|9.83|beef;pork;dairy;gluten|58106320
58106755|Hawaiian pizza|ham and pineapple pizza|slice|130|234|10.98|28.21|8.59|pork;dairy;gluten|58106320
58109100|Gluten-free cheese pizza||slice|90|264|8.73|26.53|13.62|dairy;egg|
58108010|Calzone||calzone|300|343|14.84|31.31|17.69|beef;pork;dairy;gluten|58106320
58146322|Spaghetti bolognese|spag bol;pasta with meat sauce|plate|350|125|5.86|19.15|2.58|beef;gluten|58146222
58146222|Pasta with tomato sauce|spaghetti marinara;pasta pomodoro;penne arrabbiata|plate|350|106|3.69|19.88|1.2|gluten|
58146382|Pasta with cream sauce|fettuccine Alfredo;white sauce pasta|plate|350|154|4.03|16.85|7.7|dairy;gluten|58146222
58146402|Creamy pasta with meat|spaghetti carbonara|plate|350|164|6.14|16.69|7.87|beef;pork;dairy;egg;gluten|58146342;58146222
58146422|Creamy chicken pasta|chicken Alfredo|plate|350|157|6.32|16.69|7.03|meat;dairy;gluten|58146342
58146342|Chicken and tomato pasta||plate|350|118|6.04|19.15|1.74|meat;gluten|
58146362|Seafood pasta|prawn linguine;shrimp linguine|plate|350|113|5.58|19.42|1.19|fish;shellfish;gluten|
58146150|Pasta bake|baked ziti|plate|350|119|3.74|14.98|4.83|dairy;gluten|
58145110|Macaroni cheese|mac and cheese|bowl|250|223|8.68|23.08|10.5|dairy;gluten|58146160
58146160|Pasta with vegetables|pasta primavera|bowl|250|144|4.46|23.1|3.54|gluten|
58130011|Lasagne|lasagna|piece|250|139|7.45|16.17|4.97|beef;dairy;egg;gluten|
58130320|Vegetable lasagne|vegetable lasagna|piece|250|188|11.2|14.52|9.38|dairy;egg;gluten|
58131520|Cheese ravioli, in tomato sauce|ravioli|bowl|250|98|3.98|15.22|2.3|dairy;egg;gluten|
58131320|Meat ravioli, in tomato sauce||bowl|250|148|8.74|14.46|6.25|beef;dairy;egg;gluten|
58134620|Tortellini, in tomato sauce||bowl|250|149|6.18|23|3.65|dairy;egg;gluten|
58134810|Spinach cannelloni||bowl|250|157|6.31|18.36|6.51|dairy;egg;gluten|
58122220|Gnocchi||bowl|190|135|2.44|17.2|6.33|dairy;egg;gluten|
58148110|Pasta salad|macaroni salad|bowl|190|221|4.46|24.65|11.52|egg;gluten|58146160
27250610|Tuna pasta bake|tuna noodle casserole|plate|300|168|10.12|15.41|7.3|fish;dairy;egg;gluten|
58164520|Risotto||plate|300|166|5.16|20.01|7.03|dairy|
58165020|Vegetable risotto|mushroom risotto|plate|300|146|4.7|18.63|5.66|dairy|
27360090|Paella||plate|300|169|9.53|15.77|7.17|meat;pork;fish;shellfish|
27363100|Jambalaya||plate|300|161|13.76|8.65|7.97|meat;pork;shellfish|
27363000|Gumbo with rice||plate|300|89|8.16|6.55|3.43|meat;pork;shellfish;gluten|
58160110|Rice and beans|rajma chawal|plate|300|164|6.5|25.19|4.21||
27311510|Shepherd’s pie|cottage pie|plate|300|123|7.64|8.72|6.3|beef;dairy;gluten|
27347100|Chicken pie|chicken pot pie|pie|220|255|9.24|23.95|13.54|meat;dairy;gluten|27341520
27317010|Steak pie|beef pot pie;meat pie|pie|220|271|8.92|23.95|15.37|beef;dairy;gluten|27311410
41812400|Vegetarian pie||pie|220|242|5.44|27.96|12.15|dairy;gluten|75439010
58124230|Meat pasty|Cornish pasty;meat pastry|pasty|150|341|11.46|30.89|19.18|beef;dairy;gluten|27540010
27560350|Sausage in pastry|sausage roll;pig in a blanket|roll|85|310|11.42|19.22|20.85|beef;pork;dairy;gluten|25221830
58125110|Quiche Lorraine|quiche|slice|140|387|15.5|12.12|30.63|pork;dairy;egg;gluten|32130500
58125180|Cheese quiche||slice|140|365|11.91|13.74|29.23|dairy;egg;gluten|32130500
58125120|Spinach quiche||slice|140|299|10.29|11.68|23.51|dairy;egg;gluten|32130500
58124250|Spanakopita||piece|100|212|8.27|10.35|15.15|dairy;egg;gluten|
14630300|Welsh rarebit||serving|120|165|7.5|6.32|12.26|dairy;gluten|
27311410|Beef stew|stew;beef casserole|bowl|300|107|8.76|6.29|5.07|beef;gluten|
27341520|Chicken stew|chicken casserole|bowl|300|84|9.24|6.29|2.34|meat;gluten|
27330210|Lamb stew|Irish stew;hotpot|bowl|300|117|8.19|6.29|6.39|meat;gluten|
27151070|Fish stew||bowl|300|46|7.63|2.75|0.42|fish|
75439010|Vegetable stew||bowl|300|47|1.41|10.07|0.24|gluten|
27111200|Beef bourguignon||bowl|300|148|18.48|4.19|6|beef;pork;gluten;alcohol|
27113100|Beef stroganoff||bowl|300|150|10.06|6.21|9.33|beef;dairy;gluten|27311410
27111406|Chilli con carne|chilli;beef chilli;chili con carne;chili;beef chili|bowl|250|118|9.8|10.25|4.33|beef|27141500
27141500|Chicken chilli|turkey chilli;chicken chili;turkey chili|bowl|250|99|10.2|10.25|2.08|meat|
41221020|Vegetarian chilli|bean chilli;vegetarian chili;bean chili|bowl|250|119|6.28|18.89|2.42|gluten|
27211400|Corned beef hash||plate|220|164|8.73|9.27|10.24|beef|
27146400|Chicken Kiev||piece|150|280|21.31|5.45|19.21|meat;dairy;egg;gluten|24123301
27146300|Chicken parmesan|chicken parm|piece|200|174|16.25|8.3|8.34|meat;dairy;egg;gluten|24123301
27141000|Chicken cacciatore||serving|240|174|13.19|6.92|10.62|meat;gluten|
75412060|Aubergine parmigiana|eggplant parmigiana|serving|200|155|7.02|8.96|10.5|dairy;egg;gluten|75316050
58162110|Stuffed pepper||pepper|200|178|7.83|9.93|11.66|beef;dairy|
27315250|Cabbage rolls||serving|200|114|8.3|8.83|5.06|beef;egg|
58161510|Stuffed vine leaves|dolma;stuffed grape leaves|serving|85|168|2.28|13.88|11.95||
27440130|Chicken kebab|kebab;chicken shish;chicken skewer;chicken kabob;kabob|skewer|200|104|13.04|5.06|3.69|meat|
27430610|Lamb kebab|shish kebab;lamb kabob;shish kabob|skewer|200|162|12.02|5.06|10.28|meat|27440130
27516010|Doner kebab|gyro;shawarma;doner kabob|wrap|300|184|11.24|18.78|6.76|beef;dairy;gluten|27440130
58150110|Egg fried rice|fried rice;vegetable fried rice|serving|200|174|3.84|32.5|3.19|egg;gluten|56205018
58150320|Chicken fried rice||serving|200|173|7.28|27.62|3.66|meat;egg;gluten|56205018
58150330|Pork fried rice||serving|200|179|7.56|27.62|4.16|pork;egg;gluten|56205018
58150510|Prawn fried rice|shrimp fried rice|serving|200|166|6.68|27.85|2.97|shellfish;egg;gluten|56205018
58136160|Chicken chow mein|chow mein;chicken lo mein;chicken noodles|plate|300|130|9.15|16.15|3.15|meat;egg;gluten|
58136120|Vegetable chow mein|lo mein;hakka noodles;stir-fried noodles|plate|300|121|4.77|20.16|2.35|egg;gluten|
58136150|Beef chow mein|beef lo mein|plate|300|129|9.73|16.18|2.77|beef;egg;gluten|
58137230|Chicken pad Thai|pad Thai|plate|300|154|8.13|14.36|7.5|meat;fish;egg;nuts|
58137220|Vegetable pad Thai||plate|300|165|5.79|16.34|9.2|fish;egg;nuts|
27416400|Beef stir-fry|stir fry|serving|220|102|10.73|4.44|4.81|beef;gluten|
27445180|Chicken and mushroom stir-fry|chicken stir fry;moo goo gai pan|serving|220|69|7.11|4.87|2.44|meat;shellfish;gluten|
27415110|Beef and broccoli||serving|220|160|10.43|5.09|10.63|beef;shellfish;gluten|
27146100|Sweet and sour chicken||serving|220|250|10.1|23.86|12.65|meat;egg;gluten|27445180
27120060|Sweet and sour pork||serving|220|260|8.88|25.5|13.6|pork;egg;gluten|27445180
27146350|Orange chicken||serving|220|262|14.46|22.46|12.68|meat;egg;gluten|27445180
27146360|Sesame chicken||serving|220|293|14.33|26.88|14.25|meat;egg;gluten|27445180
27445150|General Tso’s chicken||serving|220|295|12.9|23.99|16.36|meat;egg;gluten|27445180
27445220|Kung pao chicken||serving|220|129|9.76|6.87|6.98|meat;gluten;nuts|
27145000|Teriyaki chicken||serving|180|163|25.73|1.62|5.96|meat;gluten|
32105200|Egg foo yung||serving|170|125|11.69|5.2|6.16|meat;pork;egg;gluten|
58110110|Spring roll|egg roll|roll|64|270|5.62|30.02|14.14|egg;gluten|58110200;41420020
58110200|Summer roll|rice paper roll|roll|70|112|5.65|17.23|2.65|pork;shellfish|
58112510|Dumplings, steamed|momos;dim sum;wontons|serving|100|113|6.9|11.07|4.6|pork;gluten|
58111110|Dumplings, fried|gyoza;pot stickers|serving|100|192|8.76|14.05|11.13|pork;gluten|58112510
58123110|Bao bun||bun|95|273|11.17|39.78|7.58|pork;gluten|
27250450|Prawn toast|shrimp toast|serving|50|222|8.46|12.01|15.42|shellfish;egg;gluten|
58151100|Sushi||six-piece serving|180|94|2.92|18.39|0.67|fish;shellfish|
58151180|California roll||six-piece serving|180|94|2.92|18.39|0.67|fish;shellfish;egg;gluten|
58151200|Salmon sushi roll|salmon maki|six-piece serving|180|103|6.88|15.3|1.28|fish|
58151220|Tuna sushi roll|tuna maki|six-piece serving|180|97|7.4|15.3|0.26|fish|
58151230|Vegetable sushi roll||six-piece serving|180|93|1.8|17.65|1.47||
58151420|Salmon nigiri||pair|70|107|8.92|13.39|1.74|fish|
75440200|Vegetable tempura||serving|100|239|3.81|20.45|15.81|egg;gluten|41420020
58150100|Bibimbap||bowl|400|76|5.5|8.11|2.44|beef;egg;gluten|
58407034|Ramen||bowl|500|127|7.13|13.95|4.57|pork;egg;gluten|
58407030|Instant noodles|Maggi;cup noodles;pot noodle|pack|370|66|1.53|9.04|2.64|meat;gluten|
28310330|Pho||bowl|500|77|5.81|5.6|3.33|beef;fish|
58102010|Beef taco|taco|taco|100|249|15.47|15.3|13.94|beef;dairy|
58102050|Chicken taco||taco|100|211|16.23|15.3|9.6|meat;dairy|
58102210|Fish taco||taco|100|275|11.62|22.99|15.29|fish;dairy;gluten|
58102070|Bean taco||taco|100|176|5.8|22.99|7.28|dairy|
58102540|Chicken burrito|burrito|burrito|300|209|11.1|26.05|6.45|meat;dairy;gluten|58102780
58102340|Beef burrito||burrito|300|225|10.78|26.05|8.29|beef;dairy;gluten|58102780
58102610|Bean burrito||burrito|220|196|8.1|29.49|5.16|dairy;gluten|58102790
34003100|Breakfast burrito||burrito|180|249|10.91|20.06|13.71|dairy;egg;gluten|
58102780|Chicken burrito bowl||bowl|300|145|13.03|10.58|5.44|meat;dairy|
58102790|Bean burrito bowl||bowl|220|129|8.04|17.3|3.42|dairy|
58104710|Cheese quesadilla|quesadilla|quesadilla|150|316|13.36|28.62|16.21|dairy;gluten|58105075
58104740|Chicken quesadilla||quesadilla|180|287|14.45|27.32|12.99|meat;dairy;gluten|58105000
58105000|Chicken fajita|fajita|fajita|150|206|11.33|17.99|9.8|meat;gluten|
58105075|Vegetable fajita||fajita|150|166|3.22|20.43|7.84|gluten|
58102830|Chicken enchilada|enchilada|enchilada|140|178|10.03|14.64|9.02|meat;dairy|
58103100|Tamale||tamale|140|174|7.38|15.8|9.04|pork|
58104120|Nachos||plate|150|266|4.46|27.83|15.74|dairy|58102070
58116117|Empanada||empanada|90|333|12.09|27.45|19.2|beef;dairy;gluten|
58121610|Pierogi||serving|120|195|5.26|29.64|6.14|dairy;egg;gluten|
71970200|Fufu||serving|240|166|1.5|33.59|2.99||
`;
