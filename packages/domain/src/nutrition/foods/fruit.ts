// index.ts explains the columns and credits the source.
export const fruit = `
63101000|Apple||apple|182|61|0.17|14.8|0.15||
63107010|Banana|kela|banana|118|97|0.74|22.71|0.28||
61119010|Orange|santra|orange|140|50|0.92|11.78|0.14||
63123000|Grapes|red grapes;green grapes;angoor|handful|80|83|0.9|19.4|0.2||
63223020|Strawberries||handful|80|36|0.64|7.96|0.22||
63203010|Blueberries||handful|80|64|0.7|14.57|0.31||
63219000|Raspberries||handful|80|57|1.01|12.9|0.19||
63201010|Blackberries||handful|80|43|1.39|9.61|0.49||
63200100|Mixed berries|berries|handful|80|44|0.66|9.94|0.25||
63115010|Cherries||handful|80|71|1.04|16.16|0.19||
63207010|Cranberries||handful|80|46|0.46|11.97|0.13||
63137010|Pear||pear|178|59|0.37|15.18|0.15||
63135010|Peach||peach|150|46|0.91|10.1|0.27||
63131010|Nectarine||nectarine|140|43|1.06|9.18|0.28||
63143010|Plum||plum|66|46|0.7|11.42|0.28||
63103010|Apricot||apricot|35|48|1.4|11.12|0.39||
63129010|Mango|aam|cup|165|60|0.82|14.98|0.38||
63141010|Pineapple|ananas|cup|165|60|0.46|14.09|0.21||
63149010|Watermelon|tarbooz|wedge|280|30|0.61|7.55|0.15||
63109010|Cantaloupe melon|melon;muskmelon|cup|155|38|0.82|8.16|0.18||
63127010|Honeydew melon||cup|155|36|0.54|9.09|0.14||
63133010|Papaya|pawpaw;papita|cup|145|43|0.47|10.82|0.26||
61100600|Clementine|satsuma;easy peeler|clementine|74|53|0.81|13.34|0.31||
61125010|Tangerine|mandarin|tangerine|88|53|0.81|13.34|0.31||
61101010|Grapefruit||grapefruit|256|42|0.77|10.66|0.14||
63126500|Kiwi fruit|kiwi|kiwi|75|64|1.06|14|0.44||
61113010|Lemon|nimbu|lemon|58|29|1.1|9.32|0.3||
61116010|Lime||lime|67|30|0.7|10.54|0.2||
63105010|Avocado|avo|avocado half|75|160|2|8.53|14.66||
63145010|Pomegranate|anar;pomegranate seeds|serving|87|83|1.67|18.7|1.17||
63119010|Fig|anjeer|fig|50|74|0.75|19.18|0.3||
63125010|Guava|amrood|guava|55|68|2.55|14.32|0.95||
63126510|Lychees|litchi|handful|80|66|0.83|16.53|0.44||
63134010|Passion fruit||fruit|18|97|2.2|23.38|0.7||
63139010|Persimmon|sharon fruit;kaki|fruit|168|70|0.58|18.59|0.19||
63116010|Dragon fruit|pitaya|serving|150|68|0.68|16.24|0.21||
63109700|Star fruit|carambola|fruit|90|31|1.04|6.73|0.33||
63147110|Rhubarb||serving|120|73|0.81|17.45|0.22||
63148750|Tamarind|imli|tablespoon|15|239|2.8|62.5|0.6||
42106000|Coconut|nariyal|piece|45|354|3.33|15.23|33.49||
63311050|Fruit salad|fruit;mixed fruit|bowl|175|56|0.71|13.48|0.19||
62110100|Dates|khajoor;medjool dates|small handful|24|282|2.45|75.03|0.39||
62125100|Raisins|sultanas;kishmish|small handful|30|299|3.3|79.32|0.25||63123000
62122100|Prunes||small handful|30|240|2.18|63.88|0.38||
62104100|Dried apricots||small handful|30|241|3.39|62.64|0.51||63103010
62113100|Dried figs||small handful|30|277|3.3|63.9|0.92||
62109100|Dried cranberries|craisins|small handful|30|308|0.17|82.8|1.09||63203010
62114050|Dried mango||small handful|30|319|2.45|78.58|1.18||
62101050|Dried fruit||small handful|30|298|2.28|78.62|0.62||63200100
62107200|Banana chips||small handful|30|519|2.3|58.4|33.6||63107010
63101120|Apple sauce, unsweetened|apple purée;stewed apple;applesauce|pot|122|52|0.27|12.26|0.16||
63101110|Apple sauce, sweetened|applesauce|pot|122|75|0.25|17.97|0.17||63101120
63101310|Baked apple||apple|160|113|0.32|22.7|3.08|dairy|
63135170|Canned peaches, in juice|tinned peaches, in juice|serving|125|41|0.45|10.3|0.1||
63135140|Canned peaches, in syrup|tinned peaches, in syrup|serving|125|54|0.4|13.59|0.08||63135170
63141170|Canned pineapple, in juice|tinned pineapple, in juice|serving|125|48|0.44|12.22|0.12||
63137170|Canned pears, in juice|tinned pears, in juice|serving|125|45|0.23|11.79|0.07||
63311170|Fruit cocktail, in juice|canned fruit;tinned fruit|serving|125|48|0.43|12.41|0.09||
63311140|Fruit cocktail, in syrup||serving|125|62|0.39|15.8|0.07||63311170
`;
