// index.ts explains the columns and credits the source.
export const meat = `
24123301|Chicken breast, grilled|chicken;skinless chicken breast;chicken fillet;murgh|breast|120|176|29.62|0|5.45|meat|
24122131|Chicken breast, roast|roast chicken;baked chicken;chicken breast, roasted;roasted chicken|breast|120|161|30.22|0|3.52|meat|
24122130|Chicken breast, roast with skin|chicken breast, roasted with skin|breast|130|192|26.25|0|8.8|meat|24122131
24123120|Poached chicken breast|boiled chicken;shredded chicken|breast|120|149|27.96|0|3.26|meat|
24122170|Rotisserie chicken||serving|130|175|26.37|0.09|7.67|meat|24122131
24152231|Chicken thigh, roast|chicken thigh, roasted|thigh|80|178|24.61|0|8.1|meat|
24152230|Chicken thigh, roast with skin|chicken thigh, roasted with skin|thigh|90|231|23.12|0|14.62|meat|24152231
24142300|Chicken drumstick, roast|chicken drumstick, roasted|drumstick|70|190|23.21|0|10.09|meat|
24132230|Chicken leg, roast|chicken leg, roasted|leg|150|214|23.16|0|12.81|meat|24122131
24134151|Chicken leg, grilled with sauce|tandoori chicken|leg|150|183|19.63|7.28|7.79|meat|
24162130|Chicken wings, roast|chicken wings, roasted|serving|105|252|23.6|0|16.74|meat|24123301
24168000|Buffalo wings|hot wings|serving|130|272|16.78|6.18|20.2|meat;dairy;gluten|24123301
24127220|Fried chicken|KFC|piece|150|273|19.32|10.72|16.95|meat;dairy;egg;gluten|24123301
24198729|Chicken nuggets|nuggets|six-piece box|96|307|15.92|14.93|20.36|meat;gluten|24123301
24198739|Chicken tenders|chicken strips;chicken goujons|serving|110|271|19.22|17.25|13.95|meat;gluten|24123301
24198677|Breaded chicken|chicken schnitzel;chicken katsu|fillet|120|240|14.62|14.86|13.58|meat;egg;gluten|24123301
27146011|Barbecue chicken|BBQ chicken|serving|150|167|19|12.23|4.64|meat|
24198720|Chicken mince, cooked|ground chicken|serving|100|201|27.14|0|10.31|meat|
25230320|Sliced chicken|deli chicken|slice|28|98|17.4|2.92|1.86|meat|
24201120|Turkey breast, roast|turkey;turkey breast, roasted|serving|100|139|28.81|0|2.06|meat|
24201220|Turkey leg, roast|turkey leg, roasted|serving|100|167|26.94|0|5.98|meat|
24207000|Turkey mince, cooked|ground turkey|serving|100|211|26.87|0|11.5|meat|
25230780|Sliced turkey|deli turkey|slice|28|106|14.81|2.2|3.77|meat|
24301010|Duck, roast|duck, roasted|serving|100|336|18.91|0|28.23|meat|24301020
24301020|Duck, roast without skin|duck, roasted without skin|serving|100|200|23.38|0|11.15|meat|
24302010|Peking duck|crispy duck|serving|150|154|5.32|6.47|11.76|meat;gluten|
21101000|Steak|beef steak|steak|170|229|27|0|12.88|beef|
21102170|Sirloin steak, lean|rump steak|steak|170|216|28.05|0|11.32|beef|
21101180|Ribeye steak||steak|170|289|23.5|0|21.64|beef|21102170
21103180|Fillet steak|beef tenderloin;filet mignon|steak|170|196|30.46|0|8.25|beef|
21103160|T-bone steak||steak|170|274|25.2|0|18.42|beef|21102170
21101160|Flank steak||steak|170|243|29.13|0|14.09|beef|
21401000|Roast beef|beef;roasted beef|serving|100|206|29.08|0|9.72|beef|
21500100|Beef mince, cooked|mince;ground beef;minced beef|serving|100|261|25.55|0|16.82|beef|24207000;41305000
21500310|Beef patty|burger patty|patty|85|272|25.45|0|18.18|beef|41811890
21407000|Pot roast|braised beef|serving|100|251|28.39|0|15.35|beef|
21410000|Stewing beef, cooked||serving|100|251|28.39|0|15.35|beef|
21417100|Brisket||serving|100|231|29.41|0|12.04|beef|21401000
21304200|Beef short ribs||serving|100|253|18.2|12.13|14.1|beef|21401000
21416000|Corned beef|salt beef|serving|56|251|18.17|0.47|18.98|beef|
25221215|Pastrami||serving|56|147|21.8|0.36|5.82|beef|
21602100|Beef jerky|biltong|pack|28|410|33.2|11|25.6|beef;gluten|
27160100|Meatballs in sauce||serving|180|186|18.02|0.15|12.02|beef;pork;egg;gluten|41811800
27214100|Meatloaf||slice|110|199|17.48|7.2|10.72|beef;dairy;egg;gluten|
23201010|Veal chop||chop|120|158|29.51|0.07|4.4|beef|
23000100|Lamb, roast|mutton;lamb, roasted|serving|100|292|24.32|0|20.77|meat|24201120
23101000|Lamb chop||chop|90|264|27.36|0|16.27|meat|24123301
23132000|Lamb mince, cooked|keema;ground lamb|serving|100|281|24.55|0|19.49|meat|24207000
23150100|Goat meat|mutton|serving|100|142|26.88|0|3.01|meat|
23321000|Venison||serving|100|167|28.1|0|5.26|meat|
23310000|Rabbit||serving|100|204|30.14|0|8.34|meat|
22400100|Roast pork|pork;roasted pork|serving|100|181|26.63|0|7.49|pork|22210300
22101010|Pork chop||chop|130|195|26.97|0.01|9.17|pork|22101020
22101020|Pork chop, lean||chop|130|171|28.03|0|5.94|pork|
22210300|Pork tenderloin|pork fillet;pork loin|serving|100|134|24.65|0.09|3.38|pork|
22708020|Pork belly||serving|100|404|26.58|0|32.24|pork|22210300
22002000|Pork mince, cooked|ground pork|serving|100|299|26.92|0|21.22|pork|24207000
22002050|Carnitas||serving|100|271|24.57|0|18.33|pork|
22701000|Pork ribs|ribs;spare ribs|serving|150|254|16.22|12.13|15.12|pork|22210300
27120030|Pulled pork|barbecue pork;BBQ pork|serving|150|226|17.57|12.23|11.3|pork|22210300
22601000|Bacon|streaky bacon;rashers|three-rasher serving|24|468|33.92|1.7|35.09|pork|22501010;24208500
22501010|Back bacon|Canadian bacon;bacon medallions|serving|42|146|28.31|1.8|2.78|pork|
24208500|Turkey bacon|turkey rashers|serving|24|368|29.5|4.24|25.87|meat|
25230210|Ham, sliced|deli ham|slice|28|101|16.7|0.27|3.73|pork|
22311000|Gammon|baked ham|serving|100|117|19.04|1.58|3.87|pork|
22311450|Prosciutto|Parma ham|serving|28|195|27.8|0.3|8.32|pork|
25221405|Pork sausage|sausage;banger;chipolata|sausage|57|325|18.53|1.42|27.25|pork;gluten|25221830;41810400
25221830|Chicken or turkey sausage||sausage|57|193|19.65|1.09|12.24|meat;gluten|
25220105|Beef sausage||sausage|57|341|13.3|3.37|28.7|beef;gluten|25221830
25221350|Italian sausage||sausage|75|317|18.2|2.15|26.2|pork|25221830
25220350|Bratwurst||sausage|75|333|13.72|2.85|29.18|pork|25221830
25221310|Kielbasa|Polish sausage;smoked sausage|sausage|75|337|12.45|5.03|29.68|beef;pork|25221830
25210110|Frankfurter|wiener|sausage|57|310|11.7|2.89|28|beef;pork|25210410
25210410|Turkey frankfurter||sausage|57|223|12.23|3.81|17.29|meat|
25220710|Chorizo||serving|28|341|19.3|2.63|28.1|pork|25230780
25221500|Salami||serving|28|378|21.07|0.72|31.65|beef;pork|25230780
25221250|Pepperoni||serving|28|504|19.25|1.18|46.28|beef;pork|25230780
25220410|Bologna|baloney|serving|28|281|10.34|6.31|23.77|beef;pork|25230780
25221210|Mortadella||serving|28|311|16.37|3.05|25.39|pork;nuts|25230210
25230530|Luncheon meat|Spam|serving|56|315|13.4|4.6|26.6|pork|25230210
25220210|Black pudding|blood sausage|slice|50|379|14.6|1.29|34.5|pork;gluten|
25110140|Liver, beef||serving|85|174|26.31|5.12|4.64|beef|
25110450|Chicken liver||serving|85|189|20.02|6.48|8.69|meat|
25112200|Pâté|liver pâté|serving|30|201|13.45|6.55|13.1|meat;pork|
`;
