// index.ts explains the columns and credits the source.
export const saucesAndSpreads = `
82104000|Olive oil|oil;extra virgin olive oil|tablespoon|14|900|0|0|100||
82101000|Vegetable oil|oil;cooking oil|tablespoon|14|900|0|0|100||
82105500|Rapeseed oil|canola oil|tablespoon|14|900|0|0|100||
82108500|Sunflower oil||tablespoon|14|900|0|0|100||
82101500|Coconut oil||tablespoon|14|895|0|0.84|99.1||
82107000|Sesame oil||tablespoon|14|884|0|0|100||
82105000|Groundnut oil|peanut oil|tablespoon|14|900|0|0|100|nuts|
81202000|Lard||tablespoon|14|902|0|0|100|pork|
83107000|Mayonnaise|mayo|tablespoon|15|680|0.96|0.57|74.85|egg|83204000;75506010
83204000|Mayonnaise, light|light mayo|tablespoon|15|238|0.37|9.23|22.22|egg|
83108000|Vegan mayonnaise||tablespoon|15|232|0.3|16|19.2||
83110000|Salad cream|Miracle Whip|tablespoon|15|250|0.65|14.78|21.6|egg|
74401010|Ketchup|tomato ketchup;catsup|tablespoon|15|109|1.08|27.1|0.32||
75506010|Mustard||teaspoon|5|69|4.25|5.3|3.38||
74406010|Barbecue sauce|BBQ sauce|tablespoon|17|172|0.82|40.77|0.63||
74406100|Brown sauce|steak sauce|tablespoon|17|95|1.25|22.04|0.23|gluten|
75511010|Hot sauce|Tabasco;chilli sauce;chili sauce|teaspoon|5|12|1.29|0.8|0.76||
74403000|Sriracha||teaspoon|5|74|1.03|16.58|0.66||
41420300|Soy sauce|soya sauce;soy sauce|tablespoon|16|53|8.14|4.93|0.57|gluten|
41420400|Teriyaki sauce||tablespoon|16|89|5.93|15.56|0.02|gluten|
41420250|Hoisin sauce||tablespoon|16|220|3.31|44.08|3.39|gluten|
28520100|Oyster sauce||tablespoon|16|51|1.35|10.92|0.25|shellfish;gluten|
27150210|Fish sauce||tablespoon|16|35|5.06|3.64|0.01|fish|
41420450|Worcestershire sauce||tablespoon|16|77|0|19.17|0|fish;gluten|
91361010|Sweet and sour sauce||tablespoon|16|154|0.27|38.22|0.02|gluten|
42204050|Satay sauce|peanut sauce|tablespoon|16|257|6.31|22.02|16.02|gluten;nuts|
41420110|Miso paste||tablespoon|16|198|12.79|25.37|6.01|gluten|
81302050|Tartare sauce|tartar sauce|tablespoon|16|211|1|13.3|16.7|egg|
81301000|Garlic sauce||tablespoon|16|683|1.43|2.87|74.02|dairy;egg|11440060
75503090|Horseradish||tablespoon|16|48|1.18|11.29|0.69||
64401000|Vinegar||tablespoon|16|21|0|0.93|0||
61204010|Lemon juice||tablespoon|16|22|0.35|6.9|0.24||
63409020|Chutney|mango chutney|tablespoon|16|246|0.33|60.6|0.06||
75503020|Pickle relish||tablespoon|16|130|0.37|35.06|0.47||
63207110|Cranberry sauce||serving|30|159|0.9|40.4|0.15||
81302070|Pesto||serving|30|580|8.61|5.67|59.17|dairy;nuts|74404010
81302010|Hollandaise sauce||serving|30|546|5.4|1.03|57.98|dairy;egg|
74404010|Tomato pasta sauce|marinara;tomato sauce;pasta sauce|serving|125|51|1.41|8.05|1.48||
27162040|Bolognese sauce|ragù;meat sauce|serving|125|90|5.94|6.54|4.36|beef|74404010
14650160|Alfredo sauce||serving|125|150|2.12|1.77|15|dairy|74404010
81312100|Curry sauce||serving|125|95|1.39|5.03|8.22|dairy|
14650100|Cheese sauce||serving|60|163|3.14|7.86|13.27|dairy;gluten|
13411000|White sauce|béchamel|serving|60|144|3.84|9.21|10.2|dairy;gluten|
28520010|Gravy||serving|60|53|3.75|4.81|2.36|beef;gluten|
42204100|Vegetarian gravy||serving|60|144|3.84|9.21|10.2|gluten|
74402100|Salsa||serving|30|34|1.44|6.74|0.19||
63409010|Guacamole|guac|serving|30|155|1.95|8.45|14.18||
11440060|Tzatziki|raita;cucumber yoghurt dip;cucumber yogurt dip|serving|30|91|5.22|4.1|6|dairy|
75412030|Baba ganoush|aubergine dip;eggplant dip|serving|30|183|4.8|8.15|14.98||
14620200|Cheese dip|queso|serving|30|163|3.14|7.86|13.27|dairy|74402100
12350220|Sour cream and onion dip||serving|30|346|2.15|3.92|35.77|dairy;egg|11440060;74402100
83106000|Vinaigrette|salad dressing;Italian dressing|serving|30|240|0.41|12.12|21.12||83205450
83205450|Vinaigrette, light|light salad dressing|serving|30|102|0.39|9.99|6.68||
83113500|Ranch dressing||serving|30|430|1.32|5.9|44.54|dairy;egg|83205560;83205450
83205560|Ranch dressing, light||serving|30|160|1.5|7|14|dairy;egg|
83102000|Caesar dressing||serving|30|542|2.17|3.3|57.85|fish;dairy;egg|83205450
83101000|Blue cheese dressing||serving|30|484|1.37|4.77|51.1|dairy;egg|83205450
83114000|Thousand Island dressing||serving|30|379|1.09|14.64|35.06|egg|83205450
83105500|Honey mustard dressing||serving|30|464|0.87|23.33|40.83|egg;honey|83205450
91101010|Sugar|white sugar;cheeni|teaspoon|4|401|0|99.6|0.32||91108000
91102010|Brown sugar||teaspoon|4|380|0.12|98.09|0||91108000
91108000|Stevia sweetener|sweetener|sachet|1|0|0|100|0||
91107000|Sucralose sweetener|Splenda|sachet|1|336|0|91.17|0||
91302010|Honey|shahad|tablespoon|21|304|0.3|82.4|0|honey|
91300010|Syrup|maple syrup;golden syrup;pancake syrup|tablespoon|20|265|0|69.6|0.1||91301510
91301510|Syrup, light||tablespoon|20|165|0|44.55|0||
91302020|Agave syrup||tablespoon|20|310|0.09|76.37|0.45||
91303000|Treacle|molasses|tablespoon|20|290|0|74.73|0.1||
91402000|Jam|jelly;strawberry jam;preserves|tablespoon|20|278|0.37|68.86|0.07||91405500
91405500|Jam, reduced sugar||tablespoon|20|151|0|37.6|0.1||
91404000|Marmalade||tablespoon|20|246|0.3|66.3|0||91405500
91304090|Chocolate hazelnut spread|Nutella|tablespoon|20|539|5.41|62.36|29.73|dairy;nuts|91405500
91301080|Chocolate sauce||tablespoon|20|269|0|67.21|0||
11830150|Cocoa powder||tablespoon|5|228|19.6|57.9|13.7||
`;
