// index.ts explains the columns and credits the source.
export const sweets = `
91705010|Milk chocolate|chocolate;chocolate bar|bar|43|535|7.65|59.4|29.66|dairy|91705300;63223020
91705300|Dark chocolate|chocolate|two-square serving|20|550|5.09|59.97|32.2|dairy|
91705400|White chocolate||bar|43|539|5.87|59.24|32.09|dairy|91705300
91705015|Chocolate with nuts||bar|43|545|10.99|51.77|33.66|dairy;nuts|91705300
91705080|Chocolate wafer bar|Kit Kat;Twix|bar|43|510|5.71|64.69|25.42|dairy;gluten|91705300
91705520|Chocolate peanut nougat bar|Snickers;candy bar|bar|50|483|6.46|63.16|22.72|dairy;egg;nuts|91705300
91705510|Chocolate nougat bar|Mars bar;Milky Way|bar|50|446|3.3|74.47|14.99|dairy;egg;gluten|91705300
91705530|Peanut butter cups|Reese’s|pack|42|487|7.82|64.13|24.72|dairy;nuts|91705300
91746100|Sugar-coated chocolates|M&Ms;Smarties|pack|42|492|4.33|71.19|21.13|dairy|91705300
91701010|Chocolate almonds||handful|35|560|12.97|44.04|38.81|dairy;nuts|42101000
91705440|Fudge||piece|25|396|1.72|79.42|7.93|dairy|
91723030|Toffee|caramel|serving|20|384|3.1|82.36|5.7|dairy|
91745010|Gummy sweets|sweets;candy;gummy bears;Haribo;wine gums|handful|40|396|0|98.9|0|gelatin|63123000
91745025|Boiled sweet|hard candy|sweet|6|394|0|98|0.2||
91745030|Lollipop||lollipop|14|394|0|98|0.2||
91745000|Mints||serving|6|394|0|98.3|0.1||
91721000|Liquorice|licorice|handful|40|396|0|98.9|0|gluten|63123000
91723000|Marshmallows||handful|28|318|1.8|81.3|0.2|gelatin|
91802000|Chewing gum, sugar-free||piece|2|268|0|94.8|0.4||
53201000|Biscuit|cookie|biscuit|15|492|5.1|65.36|24.72|dairy;egg;gluten|53241510
53206000|Chocolate chip cookie||cookie|30|492|5.1|65.36|24.72|dairy;egg;gluten|53241510;63101000
53241510|Marie biscuit|rich tea biscuit|biscuit|8|406|7.05|70.54|10.58|dairy;gluten|
54102010|Graham cracker|digestive biscuit|biscuit|15|430|6.69|77.66|10.6|honey;gluten|
54102020|Chocolate graham cracker|chocolate digestive;chocolate biscuit|biscuit|17|500|4|66.78|25.8|dairy;gluten|53241510
53209015|Chocolate sandwich cookies|Oreo;bourbon biscuits|pair|24|464|5.21|71|19.14|gluten|53241510
53243000|Vanilla sandwich cookies|custard creams|pair|24|483|4.5|72.1|20|dairy;gluten|53241510
53239000|Shortbread||finger|19|514|5.37|63.78|26.22|dairy;gluten|53241510
53233010|Oat and raisin cookie|oatmeal cookie|cookie|30|450|6.2|68.7|18.1|dairy;egg;gluten|
53223000|Ginger biscuit|gingersnap;ginger nut|biscuit|10|416|5.6|76.9|9.8|gluten|
53220030|Fig roll|fig bar|roll|16|348|3.7|70.9|7.3|gluten|
53203500|Biscotti||piece|30|373|7.63|66.99|8.38|egg;gluten;nuts|
53225000|Macaroon||macaroon|24|460|3.02|61.22|22.55|egg;nuts|
32401000|Meringue||nest|15|324|7.17|75.34|0.04|egg|
53204010|Brownie|chocolate brownie|square|56|405|4.8|63.9|16.3|dairy;egg;gluten|91705300
53118100|Sponge cake|cake|slice|60|290|5.4|61|2.7|dairy;egg;gluten|
53105270|Chocolate cake||slice|110|345|3.29|52.25|15.2|dairy;egg;gluten|53101100;91705300
53104260|Carrot cake||slice|110|374|2.49|51.8|17.52|dairy;egg;gluten;nuts|53101100
53116520|Red velvet cake||slice|110|355|2.79|54.36|14.58|dairy;egg;gluten|53101100
53114100|Lemon cake|lemon drizzle|slice|110|339|2.42|51.9|13.53|dairy;egg;gluten|53101100
53102800|Black Forest gateau||slice|110|228|3.49|31.32|10.66|dairy;egg;gluten|53101100
53120270|Cupcake|birthday cake;vanilla cake;fairy cake|cupcake|65|359|2.4|54.95|14.33|dairy;egg;gluten|53101100
53104500|Cheesecake||slice|110|399|5.29|34.82|26.52|dairy;egg;gluten|11434010
53116000|Pound cake|Madeira cake|slice|60|353|5|53.64|13.96|dairy;egg;gluten|53101100
53110000|Fruit cake|Christmas cake|slice|60|324|2.9|61.6|9.1|dairy;egg;gluten;nuts|
53113000|Swiss roll|jelly roll|slice|60|285|3.14|64.54|1.52|egg;gluten|
53111000|Gingerbread|ginger cake|slice|60|276|3.64|45.34|9.16|dairy;egg;gluten|
52405010|Banana bread||slice|60|374|6.01|47.34|18.1|dairy;egg;gluten|63107010
53101100|Angel food cake||slice|45|257|6.1|58.7|0.3|egg;gluten|
52302010|Blueberry muffin|muffin;fruit muffin|muffin|110|375|4.49|53|16.07|dairy;egg;gluten|51303030
52302500|Chocolate chip muffin||muffin|110|402|5.77|55.4|19.04|dairy;egg;gluten|51303030
52304010|Bran muffin||muffin|110|208|6.26|38.67|5.01|dairy;egg;gluten|
52105100|Scone||scone|65|382|6.67|48.07|18.35|dairy;egg;gluten|51129010
52105200|Fruit scone||scone|65|374|6.33|51.2|16.54|dairy;egg;gluten|51129010
53521110|Doughnut, glazed|donut, glazed|doughnut|60|421|6.14|47.93|22.7|dairy;egg;gluten|51129010;63107010
53521140|Jam doughnut|jelly doughnut;jam donut;jelly donut|doughnut|80|390|4.94|52.33|18.16|dairy;egg;gluten|51129010
53521130|Chocolate doughnut|chocolate donut|doughnut|70|416|5.13|50.98|21.68|dairy;egg;gluten|51129010
53520200|Churros||serving|55|419|6.05|48.87|22.21|dairy;egg;gluten|
51160110|Cinnamon roll|cinnamon bun|roll|90|452|4.45|48.6|26.61|dairy;egg;gluten|51129010
53510100|Danish pastry|pastry|pastry|80|371|5.4|47.8|18.5|dairy;egg;gluten|51129010
53420200|Éclair|profiteroles;cream puff|éclair|70|334|4.41|37.43|18.52|dairy;egg;gluten|
53530000|Toaster pastry|Pop-Tart|pastry|52|385|4.01|71.83|9.02|gelatin;gluten|51129010
53441110|Baklava||piece|50|440|6.58|37.55|29.34|dairy;honey;gluten;nuts|62110100
53301000|Apple pie||slice|130|296|2.7|37.55|15.28|dairy;gluten|63101310
53415100|Apple crumble|apple crisp;crumble|bowl|150|215|2.81|30.18|9.59|dairy;gluten|63101310
53440000|Apple strudel||slice|70|281|1.96|37.18|14.08|dairy;egg;gluten|
53410800|Peach cobbler||bowl|150|217|2.22|32.98|8.66|dairy;gluten|63135170
53305000|Cherry pie||slice|130|311|2.95|40.93|15.3|dairy;gluten|63115010
53347000|Pumpkin pie||slice|130|249|4.76|36.34|9.78|dairy;egg;gluten|
53385000|Pecan pie||slice|130|449|6.02|49.46|25.25|dairy;egg;gluten;nuts|53347000
53381000|Lemon meringue pie||slice|130|294|4.53|43.69|11.34|dairy;egg;gluten|63430150
53305800|Key lime pie||slice|130|322|5.78|42.16|14.92|dairy;egg;gluten|63430150
53300200|Fruit tart|tart|tart|100|316|3|42.6|16.1|dairy;egg;gluten|63311050
13110100|Ice cream, vanilla||scoop|70|207|3.5|23.6|11|dairy;egg|13130300;63430150
13110110|Ice cream, chocolate||scoop|70|216|3.8|28.2|11|dairy;egg|13130300;63430150
13130300|Light ice cream||scoop|70|174|4.38|25.44|6.14|dairy|
13110460|Gelato||scoop|70|249|3.5|22.29|16.2|dairy;egg|63430150
11460000|Frozen yoghurt|froyo;frozen yogurt|scoop|70|127|3|21.6|3.6|dairy|
63430150|Sorbet||scoop|70|110|0.79|27.12|0.05||
41480020|Dairy-free ice cream|vegan ice cream|scoop|70|159|0.87|18.24|9.27|nuts|63430150
13120740|Ice cream cone|Cornetto|cone|110|229|3.75|28.47|11.13|dairy;egg;gluten|63420105
13120100|Choc ice|ice cream bar;Magnum|bar|75|331|4.1|24.5|24.1|dairy|63420105
13121000|Ice cream sundae||sundae|180|243|3.7|31.94|11.16|dairy;egg;nuts|11460000
63420105|Fruit ice lolly|popsicle;ice lolly;ice pop|lolly|70|106|0.81|25.4|0.06||
13210300|Custard||serving|130|97|5.08|10.97|3.64|dairy;egg|
13210370|Crème brûlée||serving|130|113|4.06|17.85|2.83|dairy;egg|13210300
13210350|Crème caramel|flan|serving|130|178|5.23|28.24|4.94|dairy;egg|
13210410|Rice pudding|kheer;payasam|serving|130|108|3.23|18.39|2.15|dairy;egg|
13200110|Chocolate pudding||pot|110|142|2.09|23.01|4.6|dairy|13230140
13230140|Chocolate pudding, sugar-free||pot|110|76|3.48|10.48|2.16|dairy|
13250000|Chocolate mousse|mousse|pot|90|212|4.2|16.23|15.12|dairy;egg|13230140
13210110|Bread and butter pudding|bread pudding|bowl|150|156|5.6|23.53|4.86|dairy;egg;gluten|13210300
13252590|Trifle||bowl|150|169|3.52|23.24|7.15|dairy;egg;gelatin;gluten;alcohol|63311050
13252600|Tiramisu||piece|120|353|5.65|29.44|23.86|dairy;egg;gluten;alcohol|11434010
91501010|Jelly dessert|jelly;Jell-O;jello;gelatin|pot|120|60|1.22|14.19|0|gelatin|91511010
91511010|Jelly dessert, sugar-free|sugar-free jello|pot|120|20|0.83|4.22|0|gelatin|
13252500|Barfi|burfi;mithai|piece|35|284|5.42|40.43|11.36|dairy;nuts|62110100
91718300|Laddu|ladoo;laddoo|piece|40|411|6.92|46.74|22.25|dairy;gluten;nuts|62110100
13210450|Phirni|firni|bowl|130|144|3.58|25.13|3.11|dairy;nuts|
`;
