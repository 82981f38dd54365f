// index.ts explains the columns and credits the source.
export const soupsAndSandwiches = `
75649110|Vegetable soup|soup|bowl|300|27|0.84|5.08|0.45||
74601000|Tomato soup||bowl|300|19|0.65|3.64|0.41|gluten|
74601010|Cream of tomato soup||bowl|300|70|1.21|6.39|4.68|dairy;gluten|75649110
28340660|Chicken soup||bowl|300|40|3.44|4.04|1.14|meat|
58403040|Chicken noodle soup||bowl|300|53|3.84|6.21|1.4|meat;egg;gluten|
28345110|Cream of chicken soup||bowl|300|91|4|6.79|5.42|meat;dairy;gluten|28340660
75607060|Mushroom soup|cream of mushroom soup|bowl|300|74|2.1|5.7|4.76|dairy;gluten|75649110
41603010|Lentil soup||bowl|300|60|3.82|10.2|0.69||
41602050|Split pea soup||bowl|300|61|3.55|10.59|0.7||
41602030|Pea and ham soup||bowl|300|80|5.57|9.1|2.42|pork|
41601010|Bean soup||bowl|300|67|3.76|11.62|0.76||
75651000|Minestrone|minestrone soup|bowl|300|40|1.71|7.3|0.5|gluten|
75608100|French onion soup||bowl|300|108|5.45|11.84|4.47|beef;dairy;gluten|
71801000|Potato soup|leek and potato soup|bowl|300|90|1.51|10.53|4.71|dairy;gluten|
73502000|Pumpkin soup|butternut squash soup|bowl|300|72|1.1|6.86|4.7|dairy|
72302100|Broccoli and cheese soup|broccoli and Stilton soup|bowl|300|82|4.26|6.08|4.54|dairy;gluten|75649110
28355110|Clam chowder||bowl|300|93|3.12|9.25|4.8|pork;shellfish;dairy;gluten|28355480
28355480|Fish soup||bowl|300|30|2.58|4.04|0.47|fish;shellfish|
41601070|Miso soup||bowl|240|24|2.21|2.3|0.85|fish;gluten|
28340750|Hot and sour soup||bowl|240|39|2.58|4.35|1.21|pork;egg;gluten|
58408010|Wonton soup||bowl|240|33|2.39|2.95|1.31|pork;shellfish;egg;gluten|
32300100|Egg drop soup||bowl|240|27|1.16|4.29|0.61|meat;egg|
41603030|Mulligatawny||bowl|300|48|1.68|7|1.67|meat|
58401010|Barley soup|Scotch broth|bowl|300|58|3.34|6.66|2.07|beef;gluten|
58404500|Matzo ball soup||bowl|300|73|3.09|10.68|1.96|meat;egg;gluten|
75601100|Borscht|beetroot soup|bowl|300|20|0.52|3.9|0.37|dairy|
75604600|Gazpacho||bowl|300|26|0.81|4.49|0.63|gluten|
28340120|Broth|stock;bouillon;bone broth;chicken broth|mug|240|6|0.89|0.24|0.22|beef|
27510521|Hamburger|burger;beef burger|burger|150|288|17.51|20.68|14.38|beef;gluten|27545100;41901010
27510155|Cheeseburger||burger|170|296|17.87|18.71|16.15|beef;dairy;gluten|27545100;41901010
27510257|Double cheeseburger||burger|260|300|19.64|11.79|18.84|beef;dairy;gluten|27510521
27510389|Big Mac||burger|205|261|11.94|21.53|14.1|beef;dairy;egg;gluten|27510521
27510232|Quarter Pounder with cheese||burger|200|269|15.21|19.72|14.4|beef;dairy;gluten|27510521
27510615|Whopper||burger|270|226|11.34|17.33|12.37|beef;egg;gluten|27510521
27545100|Turkey burger||burger|145|234|20.03|20.68|7.69|meat;gluten|
41901010|Veggie burger|bean burger;vegetarian burger|burger|130|224|12.96|30.82|5.2|egg;gluten|
27540175|Fried chicken sandwich|chicken burger|sandwich|180|269|12.45|28.11|11.67|meat;egg;gluten|27540195
27540195|Grilled chicken sandwich|chicken sandwich|sandwich|170|216|21.82|19.69|4.84|meat;gluten|
27564000|Hot dog||hot dog|102|296|10.85|23.73|17.37|beef;pork;gluten|27564420
27564420|Vegetarian hot dog||hot dog|102|251|15.76|24.3|9.89|egg;gluten|
27560300|Corn dog||corn dog|80|250|8.57|26.96|12.02|beef;pork;dairy;egg;gluten|
27520210|Ham sandwich|sandwich|sandwich|130|187|12.94|25.58|3.66|pork;gluten|
27520220|Ham and cheese sandwich||sandwich|150|213|14.08|22.43|7.46|pork;dairy;gluten|27540010
27540010|Turkey sandwich||sandwich|130|189|12.03|26.51|3.68|meat;gluten|
14640008|Cheese sandwich||sandwich|105|325|15.14|29.95|16.11|dairy;gluten|27540010;58200210
14640125|Grilled cheese sandwich|cheese toastie;grilled cheese;cheese on toast|sandwich|115|368|13.38|26.38|23.26|dairy;gluten|58200210
27550720|Tuna sandwich|tuna mayo sandwich|sandwich|160|218|9.86|18.33|11.76|fish;egg;gluten|
27550730|Tuna melt||sandwich|180|233|10.96|16.94|13.5|fish;dairy;egg;gluten|27550720
32203010|Egg mayonnaise sandwich|egg sandwich;egg salad sandwich|sandwich|160|260|9.98|17.07|16.62|egg;gluten|58200210
27540120|Chicken mayonnaise sandwich|chicken salad sandwich|sandwich|160|246|12.42|18.32|13.7|meat;egg;gluten|27540010
27520610|BLT|bacon sandwich;bacon butty|sandwich|130|231|10.89|29.71|7.54|pork;egg;gluten|27540010
27540123|Club sandwich||sandwich|230|222|15.08|23.09|7.48|meat;pork;egg;gluten|27540010
27513010|Roast beef sandwich|roasted beef sandwich|sandwich|130|194|13.87|25.76|3.64|beef;gluten|
27510950|Reuben sandwich||sandwich|200|282|10.01|16.42|19.43|beef;dairy;egg;gluten|27513010
27514030|Cheesesteak|Philly cheese steak sandwich|sub|260|270|18.39|21.48|12.03|beef;dairy;gluten|27513010
27510700|Meatball sub||sub|260|207|11.3|21.31|8.23|beef;pork;dairy;egg;gluten|27540050
27540050|Turkey sub||sub|220|180|12.33|23.89|3.69|meat;gluten|
27520510|Pulled pork sandwich||sandwich|180|243|14.97|24.86|8.83|pork;gluten|27540195
27510100|Sloppy joe||sandwich|180|185|11.32|19.95|6.42|beef;gluten|
27550400|Fried fish sandwich|fish finger sandwich;fish burger|sandwich|160|236|14.48|25.74|8.16|fish;egg;gluten|
58200210|Salad sandwich|vegetable sandwich;veg sandwich|sandwich|140|120|3.94|21.53|2.11|gluten|
42301010|Peanut butter sandwich||sandwich|92|382|13.88|39.85|20.21|gluten;nuts|
42302010|Peanut butter and jelly sandwich|PB&J;PBJ|sandwich|112|361|11.42|45.22|16.6|gluten;nuts|42301010
58201000|Jam sandwich||sandwich|80|267|5.72|57.5|2.16|gluten|
27540300|Grilled chicken wrap|chicken wrap|wrap|180|252|20.83|17.3|10.42|meat;dairy;gluten|
58200250|Vegetable wrap|veggie wrap|wrap|180|160|5.42|19.71|6.55|gluten|
27550755|Tuna wrap||wrap|180|244|10.59|16.99|14.82|fish;egg;gluten|
41901030|Falafel wrap||wrap|180|265|6.22|27.04|14.76|dairy;gluten|58200250
34001310|Sausage and egg muffin|McMuffin;breakfast sandwich|muffin|165|264|12.89|16.04|16.52|pork;dairy;egg;gluten|34002000
34001320|Bacon and egg muffin||muffin|135|255|14.08|18.64|13.72|pork;dairy;egg;gluten|34002000
34002000|Egg white sandwich||sandwich|120|166|9.41|24.1|3.62|egg;gluten|
27446300|Chicken salad, no dressing|grilled chicken salad|bowl|250|64|10.1|3.04|1.33|meat|
27446360|Chicken Caesar salad, no dressing||bowl|250|63|8.52|2.99|1.94|meat;dairy|
27446200|Chicken mayonnaise|chicken mayo|serving|110|235|13.92|2.88|18.76|meat;egg|27446225
27446225|Chicken with light mayonnaise||serving|110|146|13.55|4.76|8.15|meat;egg|
`;
