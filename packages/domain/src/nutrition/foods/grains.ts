// index.ts explains the columns and credits the source.
export const grains = `
56205008|White rice, boiled|rice;basmati rice;jasmine rice;plain rice;chawal;white rice, steamed;white rice, cooked|cup|158|129|2.67|27.99|0.28||
56205018|Brown rice, boiled|wholegrain rice;brown rice, cooked|cup|158|123|2.43|25.76|1.11||
58162310|Pilau rice|pilaf;pulao|cup|158|137|3.29|24.08|3.03|dairy;gluten|56205018
56205190|Sticky rice|glutinous rice|cup|158|96|2.01|20.97|0.19||
56205210|Wild rice, boiled|wild rice, cooked|cup|158|100|3.97|21.21|0.34||
56205150|Yellow rice|saffron rice|cup|158|88|1.8|19.1|0.45||
58161200|Coconut rice||cup|158|267|3.57|26.55|17.23||56205018
58163410|Mexican rice|Spanish rice|cup|158|115|2.87|19.65|2.6||
58160440|Rice with peas|matar pulao|cup|158|116|3.29|24.56|0.28||
56205101|Congee|rice porridge;kanji|bowl|250|39|0.8|8.4|0.08||
56130000|Pasta, boiled|spaghetti;penne;macaroni;fusilli;tagliatelle;linguine;pasta, cooked|serving|180|157|5.76|30.68|0.92|gluten|56132990;75233220
56132990|Wholemeal pasta, boiled|brown pasta;wholemeal spaghetti;whole wheat pasta, boiled;whole wheat spaghetti;wholegrain pasta, boiled;wholegrain spaghetti;wholemeal pasta, cooked;whole wheat pasta, cooked;wholegrain pasta, cooked|serving|180|148|5.95|29.89|1.7|gluten|
56140100|Gluten-free pasta, boiled|gluten-free pasta, cooked|serving|180|179|3.2|38.05|1||
56112000|Egg noodles, boiled|noodles;egg noodles, cooked|cup|160|137|4.51|25.01|2.06|egg;gluten|
56117090|Rice noodles, boiled|vermicelli;rice noodles, cooked|cup|160|107|1.78|23.87|0.2||
56116990|Glass noodles, boiled|glass noodles, cooked|cup|160|84|0.04|20.66|0.01||
56204005|Quinoa, cooked||cup|160|120|4.38|21.21|1.91||
56207160|Couscous, cooked||cup|160|111|3.77|23.11|0.16|gluten|
56207110|Bulgur wheat, cooked|dalia;cracked wheat|cup|160|83|3.06|18.48|0.24|gluten|
56200410|Barley, cooked|pearl barley|cup|160|139|2.2|27.23|2.74|gluten|
56200510|Buckwheat, cooked|kasha|cup|160|118|3.24|18.99|3.97||
56202000|Millet, cooked|bajra|cup|160|118|3.5|23.57|1||
56201516|Polenta|cornmeal|bowl|240|58|1.12|12.47|0.28||
56201051|Grits||bowl|240|58|1.2|12.41|0.28||
58175110|Tabbouleh||serving|120|127|1.64|9.65|9.66|gluten|
51101000|White bread|bread;toast;white toast|slice|32|267|9.43|49.2|3.59|gluten|51300110
51300110|Wholemeal bread|bread;toast;wholemeal toast;whole wheat bread;whole wheat toast;wholegrain bread;wholegrain toast|slice|32|254|12.3|43.1|3.55|gluten|
51301010|Brown bread|wheat bread;brown toast|slice|32|274|10.67|47.54|4.53|gluten|
51601020|Multigrain bread|granary bread;seeded bread|slice|32|265|13.36|43.34|4.23|gluten|
51401010|Rye bread||slice|32|259|8.5|48.3|3.3|gluten|
51404010|Pumpernickel||slice|32|250|8.7|47.5|3.1|gluten|
51808000|Gluten-free bread||slice|32|248|4.31|45.78|5.24|egg|
51129010|Raisin bread|fruit loaf;teacake|slice|32|270|8.82|52.21|3.26|gluten|
51133010|Sourdough bread|sourdough toast|slice|50|272|10.75|51.88|2.42|gluten|
51107010|Baguette|French bread|piece|60|272|10.75|51.88|2.42|gluten|
51109010|Ciabatta|Italian bread|piece|60|259|9.49|48.11|2.73|gluten|
51108010|Focaccia||piece|60|249|8.77|35.82|7.89|gluten|
52408000|Soda bread||slice|50|301|6.48|51.07|8.96|dairy;egg;gluten|
51167000|Brioche||slice|50|427|8.96|36.31|27.46|dairy;egg;gluten|51300110
51119010|Challah||slice|50|287|9.5|47.8|6|egg;gluten|
51121015|Garlic bread||slice|50|349|8.34|41.64|16.58|dairy;gluten|51300110
51136000|Bruschetta||slice|50|171|4.29|21.32|7.61|gluten|
52201000|Cornbread||piece|65|330|6.59|54.46|9.58|dairy;egg;gluten|
51150000|Bread roll|bap;bun;dinner roll|roll|50|279|9.77|50.12|3.91|gluten|
51320500|Wholemeal roll|whole wheat roll;wholegrain roll|roll|50|273|8.6|46|6.3|gluten|
51154100|Burger bun|hamburger bun|roll|50|267|9.43|49.2|3.59|gluten|
51180010|Bagel||bagel|100|264|10.56|52.38|1.32|gluten|51303030
51186010|English muffin|crumpet|muffin|58|227|8.87|44.17|1.69|dairy;gluten|
51303030|Wholemeal English muffin|whole wheat English muffin;wholegrain English muffin|muffin|58|223|8.7|44.8|2|dairy;gluten|
51109100|Pitta bread|pita;flatbread;pita bread|pitta|57|275|9.1|55.7|1.2|gluten|
51301600|Wholemeal pitta|whole wheat pitta;wholegrain pitta;wholemeal pita;whole wheat pita;wholegrain pita|pitta|57|262|9.8|55.89|1.71|gluten|
52215200|Flour tortilla|wrap;tortilla;tortilla wrap|tortilla|50|306|8.2|49.38|7.99|gluten|52215100
52215260|Wholemeal tortilla|wholemeal wrap;whole wheat tortilla;whole wheat wrap;wholegrain tortilla;wholegrain wrap|tortilla|50|310|9.76|45.89|9.76|gluten|
52215100|Corn tortilla||tortilla|28|218|5.7|44.64|2.85||
52215300|Taco shell||shell|13|476|6.41|63.49|21.79||
51300175|Chapati|roti;phulka;chapatti|chapati|40|299|7.85|46.13|9.2|gluten|
51108100|Naan|naan bread;nan|naan|90|311|11.09|50.23|7.28|dairy;gluten|51300175
51300185|Paratha|parantha;parotta|paratha|80|326|6.36|45.35|13.2|dairy;gluten|51300175
51300180|Puri|poori|puri|36|409|6.84|39.23|24.94|gluten|51300175
55702000|Idli|idly|pair|76|128|6.36|24.98|0.35||
55702100|Dosa|plain dosa;dosai|dosa|80|210|5.7|37.04|4.05||55702000
58174100|Masala dosa||dosa|175|184|5.46|30.8|4.27||55702100
58174000|Upma|uppittu|bowl|170|87|1.98|13.81|2.64|dairy;gluten|
51166000|Croissant||croissant|57|406|8.2|45.8|21|dairy;egg;gluten|51303030;51300110
51166200|Pain au chocolat|chocolate croissant|pastry|65|421|7.4|49.4|22.79|dairy;egg;gluten|51129010
52101000|American biscuit|buttermilk biscuit|biscuit|50|370|7.08|42.82|18.92|dairy;gluten|51303030
52311010|Yorkshire pudding|popover|pudding|35|268|11.05|35.28|9.2|dairy;egg;gluten|
51182010|Stuffing||serving|80|177|3.14|21.71|8.51|meat;dairy;gluten|
51185000|Croutons||sprinkle|10|465|10.8|63.5|18.3|dairy;gluten|
56203056|Porridge, made with water|oatmeal|bowl|240|64|2.21|11.36|1.09|gluten|
56203066|Porridge, made with milk|oatmeal;oatmeal with milk|bowl|240|116|5.56|16.23|3.25|dairy;gluten|
56203076|Porridge, made with plant milk||bowl|240|95|3.35|14.42|2.71|gluten;nuts|
56203130|Instant porridge, syrup flavour|instant oatmeal|bowl|240|102|2.44|20.23|1.25|gluten|56203056
57602100|Rolled oats|oats;porridge oats;dry oats|serving|40|379|13.15|67.7|6.52|gluten|
56207016|Semolina porridge|cream of wheat;suji;rava|bowl|240|51|1.45|10.57|0.21|gluten|
57134000|Corn flakes|cereal;cornflakes|bowl|30|365|6.4|79.52|1.6|gluten|
57207000|Bran flakes|bran cereal|bowl|30|361|9.65|75.03|2.42|gluten|
57348000|Frosted corn flakes|Frosties;frosted flakes|bowl|40|375|4.77|84.68|1.27|gluten|57134000
57123000|Oat hoops|Cheerios;oat cereal|bowl|30|374|12.42|67.92|6.17|gluten|
57241000|Honey nut hoops|Honey Nut Cheerios|bowl|40|385|8.62|75.99|5.37|honey;gluten;nuts|57123000
57151000|Crisped rice cereal|Rice Krispies|bowl|30|358|6.96|79.81|1.21|gluten|
57126000|Chocolate rice cereal|Coco Pops|bowl|40|380|5.35|81.85|4.24|gluten|57151000
57417000|Shredded wheat|wheat biscuits|bowl|40|358|11.88|73.85|1.68|gluten|
57418000|Wheat flakes|Weetabix;Wheaties|bowl|40|359|10.06|76.27|1.47|gluten|
57344000|Rice and wheat flakes|Special K|bowl|30|356|19.04|68.01|1.58|gluten|
57227000|Granola|muesli|bowl|55|420|9.82|67.35|13.01|honey;gluten;nuts|56203056;57207000
57601100|Wheat bran||spoonful|7|216|15.55|64.51|4.25|gluten|
55101000|Pancakes|hotcakes;Scotch pancakes|stack|100|282|7.41|35.32|12.07|dairy;egg;gluten|55105205
55105205|Wholemeal pancakes, reduced fat|whole wheat pancakes, reduced fat;wholegrain pancakes, reduced fat|stack|100|256|8.04|33.65|9.89|dairy;egg;gluten|
55401000|Crêpe|thin pancake|crêpe|65|224|8.85|22.02|11.29|dairy;egg;gluten|
55201000|Waffle||waffle|75|373|8.7|41.5|18.82|dairy;egg;gluten|55401000
55301000|French toast|eggy bread|slice|65|273|10.36|32.34|11.38|dairy;egg;gluten|51300110
`;
