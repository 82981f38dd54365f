// index.ts explains the columns and credits the source.
export const fish = `
26137120|Salmon, baked|salmon fillet|fillet|130|274|25.4|0.01|18.4|fish|
26137123|Salmon, grilled||fillet|130|259|25.92|0|16.48|fish|
26137160|Salmon, steamed|poached salmon|fillet|130|237|25.82|0|14.1|fish|
26137190|Smoked salmon|lox|serving|56|117|18.28|0|4.32|fish|
26137180|Canned salmon|tinned salmon|serving|85|136|24.62|0|4.21|fish|
26137100|Salmon sashimi|sashimi;raw salmon|serving|85|188|20.44|0|11.16|fish|
26155110|Tuna, canned|tuna fish;tuna, tinned|can|110|85|19|0.08|0.94|fish|
26153120|Tuna steak||steak|130|176|30.31|0.01|5.14|fish|
27450060|Tuna mayonnaise|tuna salad;tuna mayo|serving|110|194|10.07|2.89|15.84|fish;egg|27450061;26155110
27450061|Tuna with light mayonnaise||serving|110|106|9.78|4.75|5.4|fish;egg|
26158110|White fish, baked|fish;pollock;hake;machli|fillet|130|143|21.96|0.01|5.85|fish|
26158150|White fish, grilled|grilled fish|fillet|130|125|22.41|0|3.6|fish|
26158130|Fried fish|fish fry|fillet|150|227|15.32|11.72|12.96|fish;egg;gluten|26158150
26109120|Cod, baked||fillet|130|126|18.98|0.01|5.04|fish|
26109160|Cod, steamed||fillet|130|87|19.29|0|0.52|fish|
26109140|Battered cod|fried cod;battered fish;chip shop fish|fillet|180|217|13.52|11.72|12.48|fish;egg;gluten|26109120
26109130|Breaded cod, baked|breaded fish|fillet|130|152|17.29|7.79|5.28|fish;egg;gluten|26109120
26117120|Haddock, baked||fillet|130|126|20.26|0.01|5.1|fish|
26117140|Battered haddock|fried haddock|fillet|180|217|14.31|11.72|12.51|fish;egg;gluten|26117120
26158010|Tilapia, baked||fillet|130|160|24.95|0.01|6.65|fish|
26141120|Sea bass, baked||fillet|130|161|22.9|0.01|7.02|fish|
26151120|Trout, baked||fillet|130|216|24.78|0.01|12.21|fish|
26115120|Plaice, baked|flounder;sole|fillet|130|128|15.42|0.01|6.93|fish|
26118010|Halibut||fillet|130|175|20.73|7.79|6.24|fish|
26133110|Snapper||fillet|130|185|22.78|7.79|6.26|fish|
26149110|Swordfish||fillet|130|231|21.89|7.79|11.82|fish|
26107120|Catfish, baked||fillet|130|189|18.93|0.01|11.91|fish|
26131120|Pompano, baked|pomfret|fillet|130|244|22.96|0.01|16.3|fish|
26105110|Carp|rohu|fillet|130|213|19.97|7.79|10.72|fish|
26121121|Mackerel, grilled|bangda|fillet|90|221|25.45|0|12.27|fish|
26121180|Canned mackerel|tinned mackerel|can|85|156|23.19|0|6.3|fish|
26139180|Sardines, canned|pilchards;sardines, tinned|can|85|208|24.62|0|11.45|fish|
26119110|Herring||fillet|90|245|20.1|7.79|14.32|fish|
26100190|Smoked fish|smoked haddock|fillet|90|116|25.23|0|0.96|fish|
26101110|Anchovies||serving|16|210|28.89|0|9.71|fish|
26100270|Fish fingers|fish sticks|three-finger serving|84|277|11.01|21.66|16.23|fish;gluten|26109160
27250050|Fish cake||cake|90|212|13.63|10.4|12.64|fish;egg;gluten|
27250040|Crab cake||cake|65|214|14.4|4.48|14.97|shellfish;egg;gluten|
26319130|Prawns, boiled|king prawns;jhinga;shrimp, boiled;king shrimp|serving|85|90|17.19|1.15|1.28|shellfish|
26319123|Prawns, grilled|shrimp, grilled|serving|85|110|17.26|1.16|3.55|shellfish|
26319140|Fried prawns|scampi;tempura prawns;breaded prawns;fried shrimp;tempura shrimp;breaded shrimp|serving|85|218|12.26|12.41|12.94|shellfish;egg;gluten|26319123
27150230|Garlic butter prawns|shrimp scampi;garlic butter shrimp|serving|130|192|15.41|2.27|12.98|shellfish;dairy|26319123
27150110|Prawn cocktail|shrimp cocktail|serving|130|99|13.24|7.92|1.22|shellfish|
26305160|Crab||serving|85|83|17.88|0|0.74|shellfish|
27250520|Crab sticks|surimi;imitation crab|serving|85|95|7.62|15|0.46|fish;shellfish;egg;gluten|
26311110|Lobster||serving|85|97|20.91|0|0.95|shellfish|
26313110|Mussels||serving|85|109|15.06|4.67|2.84|shellfish|
26303160|Clams, steamed||serving|85|109|18.57|4.52|1.22|shellfish|
26315100|Oysters||serving|85|51|5.71|2.72|1.71|shellfish|
26317121|Scallops, grilled||serving|85|108|15.3|4.04|2.89|shellfish|
26213120|Squid, cooked||serving|85|155|19.36|3.83|6.25|shellfish|
26213140|Calamari, fried||serving|85|234|13.76|14.06|13.22|shellfish;egg;gluten|26213120
26205110|Octopus||serving|85|226|13.25|13.39|12.96|shellfish|
27151030|Ceviche||serving|150|63|10.53|3.58|0.76|fish;shellfish|
`;
