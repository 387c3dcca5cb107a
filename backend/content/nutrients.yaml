# What 100 g of each food holds, without bone, shell or peel. See docs/nutrition.md.
# food id: kcal, protein g, carbohydrate g, fiber g, fat g, sodium mg, source
acorn-squash: 40, 0.8, 10.4, 1.5, 0.1, 3, SR 11482
active-dry-yeast: 325, 40.4, 41.2, 26.9, 7.6, 51, SR 18375
agar-flakes: 306, 6.2, 80.9, 7.7, 0.3, 102, SR 11663
agar-powder: 306, 6.2, 80.9, 7.7, 0.3, 102, SR 11663
aleppo-pepper: 282, 14.1, 54, 34.9, 12.9, 68, like SR 02028
allspice-berry: 263, 6.1, 72.1, 21.6, 8.7, 77, like SR 02001
almond-butter: 614, 21, 18.8, 10.3, 55.5, 7, SR 12195
almond-extract: 288, 0.1, 12.7, 0, 0.1, 9, like SR 02050
almond-flour: 578, 26.2, 16.2, 9.3, 50.2, 1, FDC 2261420
almond-meal: 579, 21.1, 21.6, 12.5, 49.9, 1, like SR 12061
almond-milk: 15, 0.6, 0.6, 0, 1.1, 71, SR 14091
almond-oil: 884, 0, 0, 0, 100, 0, SR 04529
almonds: 579, 21.1, 21.6, 12.5, 49.9, 1, SR 12061
anaheim-chili: 20, 0.9, 4.6, 1.7, 0.2, 3, like SR 11333
anchovy-fillet: 210, 28.9, 0, 0, 9.7, 3668, SR 15002
anchovy-paste: 210, 28.9, 0, 0, 9.7, 3668, like SR 15002
andouille: 325, 10.8, 3.7, 0, 29.6, 928, like SR 07970
anise-extract: 288, 0.1, 12.7, 0, 0.1, 9, like SR 02050
anise-seeds: 337, 17.6, 50, 14.6, 15.9, 16, SR 02002
apple: 52, 0.3, 13.8, 2.4, 0.2, 1, SR 09003
apple-cider-vinegar: 21, 0, 0.9, 0, 0, 5, SR 02048
apple-juice: 46, 0.1, 11.3, 0.2, 0.1, 4, SR 09016
apple-pie-spice: 342, 5.8, 69.3, 14.8, 12.6, 52, like SR 02035
applesauce: 42, 0.2, 11.3, 1.1, 0.1, 2, SR 09019
apricot: 48, 1.4, 11.1, 2, 0.4, 1, SR 09021
apricot-juice: 48, 1.4, 11.1, 2, 0.4, 1, like SR 09021
apricot-puree: 48, 1.4, 11.1, 2, 0.4, 1, like SR 09021
arctic-char-fillet: 141, 19.9, 0, 0, 6.2, 51, like SR 15240
arrowroot-starch: 357, 0.3, 88.2, 3.4, 0.1, 2, SR 20003
artichoke-bottoms: 51, 2.9, 11.4, 5.7, 0.3, 296, like SR 11702
artichoke-hearts: 51, 2.9, 11.4, 5.7, 0.3, 296, like SR 11702
arugula: 25, 2.6, 3.6, 1.6, 0.7, 27, SR 11959
asian-pear: 42, 0.5, 10.7, 3.6, 0.2, 0, SR 09340
asparagus: 20, 2.2, 3.9, 2.1, 0.1, 2, SR 11011
avocado: 167, 2, 8.6, 6.8, 15.4, 8, SR 09038
avocado-oil: 884, 0, 0, 0, 100, 0, SR 04581
avocado-oil-spray: 884, 0, 0, 0, 100, 0, like SR 04581
baby-artichoke: 47, 3.3, 10.5, 5.4, 0.1, 94, SR 11007
baby-back-ribs: 224, 19.1, 0, 0, 16.3, 87, SR 10192
baby-beet: 43, 1.6, 9.6, 2.8, 0.2, 78, like SR 11080
baby-bok-choy: 13, 1.5, 2.2, 1, 0.2, 65, like SR 11116
baby-carrot: 41, 0.9, 9.6, 2.8, 0.2, 69, like SR 11124
baby-eggplant: 25, 1, 5.9, 3, 0.2, 2, like SR 11209
baby-fennel-bulb: 31, 1.2, 7.3, 3.1, 0.2, 52, like SR 11957
baby-gold-potato: 70, 1.9, 15.9, 1.7, 0.1, 18, like SR 11355
baby-kale: 49, 4.3, 8.8, 3.6, 0.9, 38, like SR 11233
baby-leek: 61, 1.5, 14.2, 1.8, 0.3, 20, like SR 11246
baby-red-potato: 70, 1.9, 15.9, 1.7, 0.1, 18, like SR 11355
baby-spinach: 23, 2.9, 3.6, 2.2, 0.4, 79, like SR 11457
baby-turnip: 28, 0.9, 6.4, 1.8, 0.1, 67, like SR 11564
baby-zucchini: 17, 1.2, 3.1, 1, 0.3, 8, like SR 11477
back-bacon: 110, 20.3, 1.3, 0, 2.6, 751, like SR 10130
bacon: 417, 12.6, 1.3, 0, 39.7, 662, SR 10123
bacon-fat: 897, 0, 0, 0, 99.5, 150, SR 04609
baking-soda: 0, 0, 0, 0, 0, 27360, SR 18372
balsamic-vinegar: 88, 0.5, 17, 0, 0, 23, SR 02069
bamboo-shoots: 19, 1.7, 3.2, 1.4, 0.4, 7, SR 11028
banana: 89, 1.1, 22.8, 2.6, 0.3, 1, SR 09040
banana-pepper: 27, 1.7, 5.3, 3.4, 0.5, 13, SR 11976
barramundi-fillet: 97, 18.4, 0, 0, 2, 68, like SR 15091
basil-oil: 884, 0, 0, 0, 100, 2, like SR 04053
bay-leaf: 313, 7.6, 75, 26.3, 8.4, 23, SR 02004
bay-scallop: 69, 12.1, 3.2, 0, 0.5, 392, SR 15172
beef-bone-broth: 16, 2, 1.2, 0, 0.6, 30, like SR 06970
beef-brisket: 277, 17.9, 0, 0, 22.2, 59, SR 13805
beef-cheek: 128, 21.8, 0, 0, 3.9, 63, like SR 13227
beef-chuck: 180, 19.2, 0, 0, 11.5, 81, SR 13786
beef-heart: 112, 17.7, 0.1, 0, 3.9, 98, SR 13321
beef-kidney: 99, 17.4, 0.3, 0, 3.1, 182, SR 13323
beef-liver: 135, 20.4, 3.9, 0, 3.6, 69, SR 13325
beef-rib-roast: 306, 16.5, 0, 0, 26.1, 55, SR 13824
beef-round-roast: 166, 21.5, 0, 0, 8.2, 58, SR 13877
beef-sausage: 332, 18.2, 0.3, 0, 28, 813, like SR 07956
beef-shank: 128, 21.8, 0, 0, 3.9, 63, like SR 13227
beef-short-rib: 388, 14.4, 0, 0, 36.2, 49, SR 13147
beef-sirloin-roast: 201, 20.3, 0, 0, 12.7, 52, SR 13929
beef-suet: 854, 1.5, 0, 0, 94, 7, SR 13335
beef-tallow: 902, 0, 0, 0, 100, 0, SR 04001
beef-tenderloin: 247, 19.6, 0, 0, 18.2, 50, SR 13917
beef-tongue: 224, 14.9, 3.7, 0, 16.1, 69, SR 13339
beef-tripe: 85, 12.1, 0, 0, 3.7, 97, SR 13341
beefsteak-tomato: 18, 0.9, 3.9, 1.2, 0.2, 5, like SR 11529
beet: 43, 1.6, 9.6, 2.8, 0.2, 78, SR 11080
beet-greens: 22, 2.2, 4.3, 3.7, 0.1, 226, SR 11086
belgian-endive: 17, 0.9, 4, 3.1, 0.1, 2, SR 11151
berbere: 282, 13.5, 49.7, 34.8, 14.3, 2867, like SR 02009
bitter-melon: 17, 1, 3.7, 2.8, 0.2, 5, SR 11024
bitter-orange: 47, 0.9, 11.8, 2.4, 0.1, 0, like SR 09200
bitter-orange-juice: 45, 0.7, 10.4, 0.2, 0.2, 1, like SR 09206
black-cod-fillet: 195, 13.4, 0, 0, 15.3, 56, SR 15074
black-cumin-seeds: 375, 17.8, 44.2, 10.5, 22.3, 168, like SR 02014
black-mustard-seeds: 508, 26.1, 28.1, 12.2, 36.2, 13, like SR 02024
black-olive: 115, 0.8, 6.3, 3.2, 10.7, 735, SR 09193
black-pepper: 251, 10.4, 64, 25.3, 3.3, 20, SR 02030
black-peppercorns: 251, 10.4, 64, 25.3, 3.3, 20, SR 02030
black-radish: 16, 0.7, 3.4, 1.6, 0.1, 39, like SR 11429
black-salt: 0, 0, 0, 0, 0, 38758, like SR 02047
black-sesame-seeds: 573, 17.7, 23.4, 11.8, 49.7, 11, like SR 12023
black-trumpet-mushrooms: 38, 1.5, 6.9, 3.8, 0.5, 9, like SR 11239
blackberries: 43, 1.4, 9.6, 5.3, 0.5, 1, SR 09042
blackcurrant-puree: 63, 1.4, 15.4, 0, 0.4, 2, like SR 09083
blackcurrants: 63, 1.4, 15.4, 0, 0.4, 2, SR 09083
blanched-almonds: 590, 21.4, 18.7, 9.9, 52.5, 19, SR 12062
blood-orange: 47, 0.9, 11.8, 2.4, 0.1, 0, like SR 09200
blue-crab: 87, 18.1, 0, 0, 1.1, 293, SR 15139
blueberries: 57, 0.7, 14.5, 2.4, 0.3, 1, SR 09050
bluefish-fillet: 124, 20, 0, 0, 4.2, 60, SR 15005
bok-choy: 13, 1.5, 2.2, 1, 0.2, 65, SR 11116
bone-in-chicken-breast: 172, 20.9, 0, 0, 9.2, 63, SR 05057
bone-in-chicken-pieces: 215, 18.6, 0, 0, 15.1, 70, like SR 05006
bone-in-chicken-thigh: 221, 16.5, 0.2, 0, 16.6, 81, SR 05091
bone-in-ham: 163, 16.6, 3.8, 1.3, 8.6, 1143, like SR 07029
bone-in-lamb-shoulder: 244, 17.1, 0, 0, 19, 63, like SR 17242
bone-in-pork-chop: 170, 20.7, 0, 0, 9, 55, SR 10036
bone-in-pork-shoulder: 186, 17.4, 0, 0, 12.4, 61, like SR 10080
boneless-beef-short-rib: 388, 14.4, 0, 0, 36.2, 49, like SR 13147
boneless-chicken-thigh: 121, 19.7, 0, 0, 4.1, 95, SR 05096
boneless-leg-of-lamb: 209, 18.5, 0, 0, 14.4, 57, SR 17230
boneless-pork-chop: 155, 21.6, 0, 0, 6.9, 48, SR 10062
borage: 21, 1.8, 3.1, 0, 0.7, 80, SR 11613
bosc-pear: 67, 0.4, 16.1, 3.1, 0.1, 1, SR 09414
boysenberries: 43, 1.4, 9.6, 5.3, 0.5, 1, like SR 09042
brandy: 231, 0, 0, 0, 0, 1, SR 14037
brazil-nuts: 659, 14.3, 11.7, 7.5, 67.1, 3, SR 12078
bresaola: 153, 31.1, 2.8, 0, 1.9, 2790, like SR 13350
brewed-coffee: 1, 0.1, 0, 0, 0, 2, SR 14209
brewed-espresso: 9, 0.1, 1.7, 0, 0.2, 14, SR 14210
brewed-tea: 1, 0, 0.3, 0, 0, 3, SR 14355
brill-fillet: 95, 16.1, 0, 0, 3, 150, like SR 15129
broccoli: 34, 2.8, 6.6, 2.6, 0.4, 33, SR 11090
broccoli-florets: 34, 2.8, 6.6, 2.6, 0.4, 33, SR 11090
broccoli-rabe: 22, 3.2, 2.9, 2.7, 0.5, 33, SR 11096
broccolini: 34, 2.8, 6.6, 2.6, 0.4, 33, like SR 11090
brown-shrimp: 119, 22.8, 1.5, 0, 1.7, 947, like SR 15151
brussels-sprouts: 43, 3.4, 8.9, 3.8, 0.3, 25, SR 11098
burdock-root: 72, 1.5, 17.3, 3.3, 0.1, 5, SR 11104
butter: 717, 0.8, 0.1, 0, 81.1, 11, SR 01145
butter-lettuce: 13, 1.4, 2.2, 1.1, 0.2, 5, SR 11250
butter-lettuce-leaf: 13, 1.4, 2.2, 1.1, 0.2, 5, SR 11250
butternut-squash: 45, 1, 11.7, 2, 0.1, 4, SR 11485
cabbage-leaf: 25, 1.3, 5.8, 2.5, 0.1, 18, SR 11109
cacao-butter: 884, 0, 0, 0, 100, 0, SR 04501
cacao-nibs: 642, 14.3, 28.4, 16.6, 52.3, 24, like SR 19078
cajun-seasoning: 200, 8, 35, 15, 6, 13000, estimate
calfs-liver: 140, 19.9, 2.9, 0, 4.8, 77, SR 17202
calvados: 231, 0, 0, 0, 0, 1, like SR 14037
canadian-bacon: 110, 20.3, 1.3, 0, 2.6, 751, SR 10130
canned-apricots: 48, 0.6, 12.3, 1.6, 0, 4, SR 09024
canned-beets: 31, 0.9, 7.2, 1.8, 0.1, 194, SR 11084
canned-cherries: 54, 0.9, 13.8, 1.5, 0, 3, SR 09072
canned-cherry-tomatoes: 16, 0.8, 3.5, 1.9, 0.3, 115, like SR 11531
canned-clams: 142, 24.3, 5.9, 0, 1.6, 112, SR 15160
canned-crabmeat: 83, 17.9, 0, 0, 0.7, 563, SR 15141
canned-diced-tomatoes: 16, 0.8, 3.5, 1.9, 0.2, 115, like SR 11531
canned-green-chilies: 21, 0.7, 4.6, 1.7, 0.3, 397, SR 11980
canned-mandarins: 37, 0.6, 9.6, 0.7, 0, 5, SR 09219
canned-mushrooms: 25, 1.9, 5.1, 2.4, 0.3, 425, SR 11264
canned-peaches: 44, 0.6, 11.6, 1.3, 0, 4, SR 09238
canned-pears: 50, 0.3, 12.9, 1.6, 0.1, 4, SR 09254
canned-pineapple: 60, 0.5, 15.6, 1.3, 0.1, 1, SR 09354
canned-salmon: 138, 23.1, 0, 0, 5, 381, SR 15260
canned-sardines: 208, 24.6, 0, 0, 11.4, 307, SR 15088
canned-tomato-sauce: 24, 1.2, 5.3, 1.5, 0.3, 474, SR 11549
canned-tuna: 86, 19.4, 0, 0, 1, 247, like SR 15121
canned-whole-tomatoes: 16, 0.8, 3.5, 1.9, 0.2, 115, SR 11531
canola-oil: 884, 0, 0, 0, 100, 0, SR 04582
cantaloupe: 34, 0.8, 8.2, 0.9, 0.2, 16, SR 09181
caper-berry: 23, 2.4, 4.9, 3.2, 0.9, 2348, like SR 02054
capers: 23, 2.4, 4.9, 3.2, 0.9, 2348, SR 02054
capon: 234, 18.8, 0, 0, 17.1, 45, SR 05135
caraway-seeds: 333, 19.8, 49.9, 38, 14.6, 17, SR 02005
cardamom-pod: 311, 10.8, 68.5, 28, 6.7, 18, like SR 02006
cardamom-seeds: 311, 10.8, 68.5, 28, 6.7, 18, SR 02006
cardoon: 17, 0.7, 4.1, 1.6, 0.1, 170, SR 11122
carp-fillet: 127, 17.8, 0, 0, 5.6, 49, SR 15008
carrot: 41, 0.9, 9.6, 2.8, 0.2, 69, SR 11124
carrot-juice: 40, 0.9, 9.3, 0.8, 0.1, 66, SR 11655
carrot-tops: 36, 3, 6.3, 3.3, 0.8, 56, like SR 11297
cashew-butter: 587, 17.6, 27.6, 2, 49.4, 15, SR 12088
cashew-milk: 15, 0.4, 1, 0, 1, 60, estimate
cashews: 553, 18.2, 30.2, 3.3, 43.9, 12, SR 12087
cassava-flour: 359, 0.9, 87.3, 4.8, 0.5, 13, FDC 2512377
cassava-root: 160, 1.4, 38.1, 1.8, 0.3, 14, SR 11134
catfish-fillet: 119, 15.2, 0, 0, 5.9, 98, SR 15234
caul-fat: 632, 9.3, 0, 0, 65.7, 47, like SR 10006
cauliflower: 25, 1.9, 5, 2, 0.3, 30, SR 11135
cauliflower-florets: 25, 1.9, 5, 2, 0.3, 30, SR 11135
cauliflower-rice: 25, 1.9, 5, 2, 0.3, 30, SR 11135
caviar: 264, 24.6, 4, 0, 17.9, 1500, SR 15012
cayenne: 318, 12, 56.6, 27.2, 17.3, 30, SR 02031
celery: 16, 0.7, 3, 1.6, 0.2, 80, SR 11143
celery-heart: 16, 0.7, 3, 1.6, 0.2, 80, like SR 11143
celery-leaves: 16, 0.7, 3, 1.6, 0.2, 80, like SR 11143
celery-root: 42, 1.5, 9.2, 1.8, 0.3, 100, SR 11141
celery-salt: 100, 4.5, 10, 3, 6, 29000, estimate
celery-seeds: 392, 18.1, 41.4, 11.8, 25.3, 160, SR 02007
chaat-masala: 325, 14.3, 55.8, 53.2, 14, 52, like SR 02015
champagne-vinegar: 19, 0, 0.3, 0, 0, 8, like SR 02068
chanterelle-mushrooms: 38, 1.5, 6.9, 3.8, 0.5, 9, SR 11239
chayote: 19, 0.8, 4.5, 1.7, 0.1, 2, SR 11149
cherries: 63, 1.1, 16, 2.1, 0.2, 0, SR 09070
cherry-pepper: 40, 1.9, 8.8, 1.5, 0.4, 9, like SR 11819
cherry-tomato: 18, 0.9, 3.9, 1.2, 0.2, 5, SR 11529
chervil: 36, 3, 6.3, 3.3, 0.8, 56, like SR 11297
chestnut-flour: 369, 5, 78.4, 0, 3.9, 37, like SR 12100
chestnut-puree: 131, 2, 27.8, 0, 1.4, 27, SR 12101
chia-seeds: 486, 16.5, 42.1, 34.4, 30.7, 16, SR 12006
chicken-bone-broth: 16, 2, 1.2, 0, 0.6, 30, like SR 06970
chicken-breast: 120, 22.5, 0, 0, 2.6, 45, SR 05062
chicken-cutlet: 120, 22.5, 0, 0, 2.6, 45, SR 05062
chicken-drumette: 191, 17.5, 0, 0, 12.8, 84, like SR 05100
chicken-drumstick: 161, 18.1, 0.1, 0, 9.2, 106, SR 05066
chicken-fat: 900, 0, 0, 0, 99.8, 0, SR 04542
chicken-feet: 215, 19.4, 0.2, 0, 14.6, 67, like SR 05335
chicken-giblets: 124, 17.9, 1.8, 0, 4.5, 77, SR 05020
chicken-gizzard: 94, 17.7, 0, 0, 2.1, 69, SR 05023
chicken-heart: 153, 15.6, 0.7, 0, 9.3, 74, SR 05025
chicken-liver: 119, 16.9, 0.7, 0, 4.8, 71, SR 05027
chicken-neck: 297, 14.1, 0, 0, 26.2, 64, SR 05084
chicken-sausage: 155, 18.8, 0.5, 0, 8.1, 593, like SR 07955
chicken-tender: 120, 22.5, 0, 0, 2.6, 45, like SR 05062
chicken-wing: 191, 17.5, 0, 0, 12.8, 84, SR 05100
chilean-sea-bass-fillet: 195, 13.4, 0, 0, 15.3, 56, like SR 15074
chili-oil: 884, 0, 0, 0, 100, 2, like SR 04053
chili-paste: 21, 0.9, 5.1, 1.3, 0.1, 1173, like SR 11820
chili-powder-blend: 282, 13.5, 49.7, 34.8, 14.3, 2867, SR 02009
chinese-celery: 16, 0.7, 3, 1.6, 0.2, 80, like SR 11143
chipolata: 288, 15.4, 0.9, 0, 24.8, 739, like SR 07063
chive-oil: 884, 0, 0, 0, 100, 2, like SR 04053
chives: 30, 3.3, 4.3, 2.5, 0.7, 3, SR 11156
choy-sum: 13, 1.5, 2.2, 1, 0.2, 65, like SR 11116
cilantro: 23, 2.1, 3.7, 2.8, 0.5, 46, SR 11165
cinnamon-stick: 247, 4, 80.6, 53.1, 1.2, 10, like SR 02010
cipollini-onion: 40, 1.1, 9.3, 1.7, 0.1, 4, like SR 11282
clam-juice: 2, 0.4, 0.1, 0, 0, 215, like SR 15162
clam-meat: 86, 14.7, 3.6, 0, 1, 601, like SR 15157
clams: 86, 14.7, 3.6, 0, 1, 601, SR 15157
clementine: 47, 0.8, 12, 1.7, 0.1, 1, SR 09433
coarse-mustard: 60, 3.7, 5.8, 4, 3.3, 1104, like SR 02046
coarse-sea-salt: 0, 0, 0, 0, 0, 38758, like SR 02047
cockles: 86, 14.7, 3.6, 0, 1, 601, like SR 15157
cocoa-powder: 228, 19.6, 57.9, 37, 13.7, 21, SR 19165
coconut-aminos: 110, 0, 27, 0, 0, 2400, estimate
coconut-butter: 684, 5.3, 21.5, 0, 69.1, 37, like SR 12177
coconut-cream: 330, 3.6, 6.7, 2.2, 34.7, 4, like SR 12115
coconut-crystals: 380, 0.1, 98.1, 0, 0, 28, like SR 19334
coconut-flakes: 660, 6.9, 23.6, 16.3, 64.5, 37, SR 12108
coconut-flour: 424, 16.1, 58.9, 34.2, 15.3, 47, FDC 2515382
coconut-meat: 354, 3.3, 15.2, 9, 33.5, 20, SR 12104
coconut-milk: 197, 2, 2.8, 0, 21.3, 13, SR 12118
coconut-nectar: 310, 0.1, 76.4, 0.2, 0.5, 4, like SR 19912
coconut-oil: 892, 0, 0, 0, 99.1, 0, SR 04047
coconut-oil-spray: 892, 0, 0, 0, 99.1, 0, like SR 04047
coconut-vinegar: 21, 0, 0.9, 0, 0, 5, like SR 02048
coconut-water: 19, 0.7, 3.7, 1.1, 0.2, 105, SR 12119
cod-fillet: 82, 17.8, 0, 0, 0.7, 54, SR 15015
cod-steak: 82, 17.8, 0, 0, 0.7, 54, SR 15015
coffee-extract: 288, 0.1, 12.7, 0, 0.1, 9, like SR 02050
coleslaw-mix: 25, 1.3, 5.8, 2.5, 0.1, 18, like SR 11109
collard-greens: 32, 3, 5.4, 4, 0.6, 17, SR 11161
cooked-beet: 44, 1.7, 10, 2, 0.2, 77, SR 11081
cooked-chestnuts: 245, 3.2, 53, 5.1, 2.2, 2, SR 12167
cooked-chicken: 190, 28.9, 0, 0, 7.4, 86, SR 05013
cooked-lobster-meat: 89, 19, 0, 0, 0.9, 486, SR 15148
cooked-mussels: 172, 23.8, 7.4, 0, 4.5, 369, SR 15165
cooked-salmon: 206, 22.1, 0, 0, 12.3, 61, SR 15237
cooked-shrimp: 99, 24, 0.2, 0, 0.3, 111, SR 15271
cooked-turkey: 159, 29.1, 0, 0, 3.8, 101, SR 05168
coriander-seeds: 298, 12.4, 55, 41.9, 17.8, 35, SR 02013
corned-beef: 251, 18.2, 0.5, 0, 19, 973, SR 13347
corned-beef-brisket: 198, 14.7, 0.1, 0, 14.9, 1217, SR 13346
cornichon: 12, 0.5, 2.4, 1, 0.3, 809, like SR 11937
cornish-hen: 200, 17.1, 0, 0, 14, 61, SR 05307
country-ham: 195, 27.8, 0.3, 0, 8.3, 2695, like SR 10141
country-style-pork-ribs: 189, 19.3, 0, 0, 11.8, 63, SR 10204
crab-apple: 76, 0.4, 19.9, 0, 0.3, 1, SR 09077
crab-claw: 97, 19.4, 0, 0, 1.5, 1072, like SR 15137
crab-leg: 97, 19.4, 0, 0, 1.5, 1072, like SR 15137
crabmeat: 83, 17.9, 0, 0, 0.7, 563, like SR 15141
cranberries: 46, 0.5, 12, 3.6, 0.1, 2, SR 09078
cranberry-juice: 46, 0.4, 12.2, 0.1, 0.1, 2, SR 43382
crayfish-tails: 72, 14.8, 0, 0, 1, 62, SR 15242
cream-of-tartar: 258, 0, 61.5, 0.2, 0, 52, SR 18373
cremini-mushroom: 22, 2.5, 4.3, 0.6, 0.1, 6, SR 11266
crushed-pineapple: 60, 0.5, 15.6, 1.3, 0.1, 1, like SR 09354
crushed-tomatoes: 32, 1.6, 7.3, 1.9, 0.3, 186, SR 11693
cubanelle-pepper: 31, 1, 6, 2.1, 0.3, 4, like SR 11821
cucumber: 15, 0.7, 3.6, 0.5, 0.1, 2, SR 11205
cucumber-juice: 12, 0.6, 2.2, 0.7, 0.2, 2, like SR 11206
culantro: 23, 2.1, 3.7, 2.8, 0.5, 46, like SR 11165
cumberland-sausage: 346, 14.3, 0.7, 0, 31.3, 731, like SR 07036
cumin-seeds: 375, 17.8, 44.2, 10.5, 22.3, 168, SR 02014
cured-chorizo: 455, 24.1, 1.9, 0, 38.3, 1235, SR 07019
curry-powder: 325, 14.3, 55.8, 53.2, 14, 52, SR 02015
cuttlefish: 79, 16.2, 0.8, 0, 0.7, 372, SR 15163
daikon: 18, 0.6, 4.1, 1.6, 0.1, 21, SR 11430
damson: 46, 0.7, 11.4, 1.4, 0.3, 0, like SR 09279
dandelion-greens: 45, 2.7, 9.2, 3.5, 0.7, 76, SR 11207
dashi: 16, 2.3, 0, 0, 0.8, 156, like SR 06174
deglet-noor-date: 282, 2.5, 75, 8, 0.4, 2, SR 09087
delicata-squash: 34, 0.9, 8.6, 1.5, 0.1, 4, like SR 11643
dessert-wine: 160, 0.2, 13.7, 0, 0, 9, SR 14057
dijon-mustard: 60, 3.7, 5.8, 4, 3.3, 1104, like SR 02046
dill-pickle: 12, 0.5, 2.4, 1, 0.3, 809, SR 11937
dill-pickle-brine: 4, 0, 1, 0, 0, 900, estimate
dill-seeds: 305, 16, 55.2, 21.1, 14.5, 20, SR 02016
dragon-fruit: 61, 1.1, 14.7, 3, 0.5, 3, like SR 09148
dried-ancho-chili: 281, 11.9, 51.4, 21.6, 8.2, 43, SR 11978
dried-apple: 243, 0.9, 65.9, 8.7, 0.3, 87, SR 09011
dried-apricot: 241, 3.4, 62.6, 7.3, 0.5, 10, SR 09032
dried-basil: 233, 23, 47.8, 37.7, 4.1, 76, SR 02003
dried-cascabel-chili: 324, 10.6, 69.9, 28.7, 5.8, 91, like SR 11962
dried-cherries: 299, 3.1, 79.2, 3.7, 0.5, 11, like SR 09298
dried-chervil: 237, 23.2, 49.1, 11.3, 3.9, 83, SR 02008
dried-chipotle-chili: 324, 10.6, 69.9, 28.7, 5.8, 91, like SR 11962
dried-chives: 311, 21.2, 64.3, 26.2, 3.5, 70, SR 11615
dried-cilantro: 279, 21.9, 52.1, 10.4, 4.8, 211, SR 02012
dried-cranberries: 308, 0.2, 82.8, 5.3, 1.1, 5, like SR 09079
dried-currants: 283, 4.1, 74.1, 6.8, 0.3, 8, SR 09085
dried-dill: 253, 20, 55.8, 13.6, 4.4, 208, SR 02017
dried-fig: 249, 3.3, 63.9, 9.8, 0.9, 10, SR 09094
dried-guajillo-chili: 281, 11.9, 51.4, 21.6, 8.2, 43, like SR 11978
dried-kashmiri-chili: 324, 10.6, 69.9, 28.7, 5.8, 91, like SR 11962
dried-marjoram: 271, 12.7, 60.6, 40.3, 7, 77, SR 02023
dried-mint: 285, 19.9, 52, 29.8, 6, 344, SR 02066
dried-mulato-chili: 281, 11.9, 51.4, 21.6, 8.2, 43, like SR 11978
dried-mushrooms: 296, 9.6, 75.4, 11.5, 1, 13, like SR 11268
dried-new-mexico-chili: 345, 12.3, 51.1, 26.8, 15.8, 89, like SR 11982
dried-oregano: 265, 9, 68.9, 42.5, 4.3, 25, SR 02027
dried-parsley: 292, 26.6, 50.6, 26.7, 5.5, 452, SR 02029
dried-peaches: 239, 3.6, 61.3, 8.2, 0.8, 7, SR 09246
dried-pears: 262, 1.9, 69.7, 7.5, 0.6, 6, SR 09259
dried-porcini: 296, 9.6, 75.4, 11.5, 1, 13, like SR 11268
dried-red-chili: 324, 10.6, 69.9, 28.7, 5.8, 91, SR 11962
dried-rosemary: 331, 4.9, 64.1, 42.6, 15.2, 50, SR 02036
dried-sage: 315, 10.6, 60.7, 40.3, 12.8, 11, like SR 02038
dried-savory: 272, 6.7, 68.7, 45.7, 5.9, 24, SR 02039
dried-shiitake-mushroom: 296, 9.6, 75.4, 11.5, 1, 13, SR 11268
dried-tarragon: 295, 22.8, 50.2, 7.4, 7.2, 62, SR 02041
dried-thyme: 276, 9.1, 63.9, 37, 7.4, 55, SR 02042
dried-wood-ear-mushrooms: 284, 9.3, 73, 70.1, 0.7, 35, SR 11988
dry-marsala: 152, 0.2, 11.7, 0, 0, 9, like SR 14536
dry-sherry: 82, 0.1, 2.6, 0, 0, 5, like SR 14106
duck-breast: 404, 11.5, 0, 0, 39.3, 63, like SR 05139
duck-egg: 185, 12.8, 1.4, 0, 13.8, 146, SR 01138
duck-fat: 882, 0, 0, 0, 99.8, 0, SR 04574
duck-leg: 404, 11.5, 0, 0, 39.3, 63, like SR 05139
duck-liver: 136, 18.7, 3.5, 0, 4.6, 140, SR 05143
duck-stock: 36, 2.5, 3.5, 0, 1.2, 143, like SR 06172
dukkah: 573, 17.7, 23.4, 11.8, 49.7, 11, like SR 12023
edible-flower: 15, 1, 3.3, 0, 0.1, 5, like SR 11416
egg: 143, 12.6, 0.7, 0, 9.5, 142, SR 01123
egg-white: 52, 10.9, 0.7, 0, 0.2, 166, SR 01124
egg-yolk: 322, 15.9, 3.6, 0, 26.5, 48, SR 01125
eggplant: 25, 1, 5.9, 3, 0.2, 2, SR 11209
elephant-garlic: 149, 6.4, 33.1, 2.1, 0.5, 17, like SR 11215
english-cucumber: 15, 0.7, 3.6, 0.5, 0.1, 2, like SR 11205
english-mustard: 60, 3.7, 5.8, 4, 3.3, 1104, like SR 02046
enoki-mushrooms: 37, 2.7, 7.8, 2.7, 0.3, 3, SR 11950
epazote: 32, 0.3, 7.4, 3.8, 0.5, 43, SR 11984
escarole: 17, 1.2, 3.4, 3.1, 0.2, 22, SR 11213
espelette-pepper: 282, 14.1, 54, 34.9, 12.9, 68, like SR 02028
espresso-powder: 353, 12.2, 75.4, 0, 0.5, 37, like SR 14214
everything-seasoning: 430, 15, 32, 11, 30, 7000, estimate
fennel-bulb: 31, 1.2, 7.3, 3.1, 0.2, 52, SR 11957
fennel-fronds: 43, 3.5, 7, 2.1, 1.1, 61, like SR 02045
fennel-seeds: 345, 15.8, 52.3, 39.8, 14.9, 88, SR 02018
fiddleheads: 34, 4.5, 5.5, 0, 0.4, 1, SR 11995
finger-chili: 40, 2, 9.5, 1.5, 0.2, 7, like SR 11670
fingerling-potato: 77, 2, 17.5, 2.1, 0.1, 6, like SR 11352
fire-roasted-tomatoes: 16, 0.8, 3.5, 1.9, 0.2, 115, like SR 11531
fish-sauce: 35, 5.1, 3.6, 0, 0, 7851, SR 06179
fish-stock: 16, 2.3, 0, 0, 0.8, 156, SR 06174
flaky-sea-salt: 0, 0, 0, 0, 0, 38758, like SR 02047
flank-steak: 155, 21.2, 0, 0, 7.2, 54, SR 13970
flat-iron-steak: 146, 20.2, 0, 0, 7.3, 82, SR 13863
flaxseed-oil: 884, 0.1, 0, 0, 100, 0, SR 42231
flaxseeds: 534, 18.3, 28.9, 27.3, 42.2, 30, SR 12220
flounder-fillet: 70, 12.4, 0, 0, 1.9, 296, SR 15028
fresh-anchovy: 131, 20.4, 0, 0, 4.8, 104, SR 15001
fresh-basil: 23, 3.1, 2.6, 1.6, 0.6, 4, SR 02044
fresh-basil-leaf: 23, 3.1, 2.6, 1.6, 0.6, 4, SR 02044
fresh-chestnuts: 196, 1.6, 44.2, 0, 1.2, 2, SR 12098
fresh-chili: 40, 1.9, 8.8, 1.5, 0.4, 9, SR 11819
fresh-chorizo: 346, 14.2, 0.7, 0, 31.3, 731, like SR 07036
fresh-dill: 43, 3.5, 7, 2.1, 1.1, 61, SR 02045
fresh-fig: 74, 0.8, 19.2, 2.9, 0.3, 1, SR 09089
fresh-ginger: 80, 1.8, 17.8, 2, 0.8, 13, SR 11216
fresh-marjoram: 44, 3.3, 8.4, 6.8, 0.7, 30, like SR 02065
fresh-mint: 44, 3.3, 8.4, 6.8, 0.7, 30, SR 02065
fresh-mint-leaf: 44, 3.3, 8.4, 6.8, 0.7, 30, SR 02065
fresh-oregano: 44, 3.3, 8.4, 6.8, 0.7, 30, like SR 02065
fresh-porcini: 22, 2.1, 3.9, 1.3, 0.3, 9, like SR 11265
fresh-rosemary: 131, 3.3, 20.7, 14.1, 5.9, 26, SR 02063
fresh-sage: 44, 3.3, 8.4, 6.8, 0.7, 30, like SR 02065
fresh-sage-leaf: 44, 3.3, 8.4, 6.8, 0.7, 30, like SR 02065
fresh-sardine: 158, 18, 0, 0, 9, 90, like SR 15039
fresh-tarragon: 44, 3.3, 8.4, 6.8, 0.7, 30, like SR 02065
fresh-thyme: 101, 5.6, 24.4, 14, 1.7, 9, SR 02049
fresh-turmeric: 80, 1.8, 17.8, 2, 0.8, 13, like SR 11216
fresh-water-chestnuts: 97, 1.4, 23.9, 3, 0.1, 14, SR 11588
fresh-yeast: 105, 8.4, 18.1, 8.1, 1.9, 30, SR 18374
fresno-chili: 40, 1.9, 8.8, 1.5, 0.4, 9, SR 11819
frisee: 17, 1.2, 3.4, 3.1, 0.2, 22, SR 11213
frozen-artichoke-hearts: 38, 2.6, 7.8, 3.9, 0.4, 47, SR 11009
frozen-banana: 89, 1.1, 22.8, 2.6, 0.3, 1, SR 09040
frozen-blackberries: 64, 1.2, 15.7, 5, 0.4, 1, SR 09048
frozen-blueberries: 51, 0.4, 12.2, 2.7, 0.6, 1, SR 09054
frozen-broccoli: 26, 2.8, 4.8, 3, 0.3, 24, SR 11092
frozen-cauliflower: 24, 2, 4.7, 2.3, 0.3, 24, SR 11137
frozen-cauliflower-rice: 24, 2, 4.7, 2.3, 0.3, 24, SR 11137
frozen-cherries: 63, 1.1, 16, 2.1, 0.2, 0, like SR 09070
frozen-cranberries: 46, 0.5, 12, 3.6, 0.1, 2, SR 09078
frozen-mango: 60, 0.8, 15, 1.6, 0.4, 1, like SR 09176
frozen-mixed-berries: 43, 1.4, 9.6, 5.3, 0.5, 1, like SR 09042
frozen-okra: 30, 1.7, 6.6, 2.2, 0.3, 3, SR 11280
frozen-peaches: 39, 0.9, 9.5, 1.5, 0.3, 0, SR 09236
frozen-pearl-onions: 40, 1.1, 9.3, 1.7, 0.1, 4, like SR 11282
frozen-pineapple: 50, 0.5, 13.1, 1.4, 0.1, 1, like SR 09266
frozen-raspberries: 52, 1.2, 11.9, 6.5, 0.7, 1, SR 09518
frozen-rhubarb: 21, 0.9, 4.5, 1.8, 0.2, 4, like SR 09307
frozen-spinach: 29, 3.6, 4.2, 2.9, 0.6, 74, SR 11463
frozen-strawberries: 35, 0.4, 9.1, 2.1, 0.1, 2, SR 09318
gai-lan: 30, 1.2, 4.7, 2.6, 0.8, 7, SR 11994
galangal: 80, 1.8, 17.8, 2, 0.8, 13, like SR 11216
galia-melon: 36, 0.5, 9.1, 0.8, 0.1, 18, like SR 09184
gammon: 246, 18.5, 0.1, 0, 18.5, 1284, like SR 10150
garam-masala: 325, 14.3, 55.8, 53.2, 14, 52, like SR 02015
garden-cress: 32, 2.6, 5.5, 1.1, 0.7, 14, SR 11203
garlic: 149, 6.4, 33.1, 2.1, 0.5, 17, SR 11215
garlic-chives: 30, 3.3, 4.3, 2.5, 0.7, 3, like SR 11156
garlic-flakes: 349, 8.9, 83.3, 9.2, 0.5, 21, like SR 11284
garlic-infused-olive-oil: 884, 0, 0, 0, 100, 2, like SR 04053
garlic-paste: 149, 6.4, 33.1, 2.1, 0.5, 17, like SR 11215
garlic-powder: 331, 16.6, 72.7, 9, 0.7, 60, SR 02020
garlic-salt: 60, 3, 13, 1.5, 0, 31000, estimate
gelatin: 335, 85.6, 0, 0, 0.1, 196, SR 19177
gelatin-sheet: 335, 85.6, 0, 0, 0.1, 196, SR 19177
ghee: 876, 0.3, 0, 0, 99.5, 2, like SR 01003
gherkin: 11, 0.3, 2.3, 1.2, 0.2, 1208, SR 11941
ginger-garlic-paste: 149, 6.4, 33.1, 2.1, 0.5, 17, like SR 11215
ginger-paste: 80, 1.8, 17.8, 2, 0.8, 13, like SR 11216
globe-artichoke: 47, 3.3, 10.5, 5.4, 0.1, 94, SR 11007
goat-meat: 109, 20.6, 0, 0, 2.3, 82, SR 17168
gochugaru: 282, 14.1, 54, 34.9, 12.9, 68, like SR 02028
goji-berries: 349, 14.3, 77.1, 13, 0.4, 298, SR 09110
golden-raisins: 302, 3.4, 79.5, 4, 0.5, 12, SR 09297
goose-fat: 900, 0, 0, 0, 99.8, 0, SR 04576
gooseberries: 44, 0.9, 10.2, 4.3, 0.6, 1, SR 09107
grain-free-baking-powder: 200, 0, 50, 0, 0, 7500, estimate
granny-smith-apple: 58, 0.4, 13.6, 2.8, 0.2, 1, SR 09502
grape-juice: 60, 0.4, 14.8, 0.2, 0.1, 5, SR 09135
grape-leaf: 69, 4.3, 11.7, 9.9, 2, 2853, SR 11975
grape-tomato: 18, 0.9, 3.9, 1.2, 0.2, 5, like SR 11529
grapefruit: 32, 0.6, 8.1, 1.1, 0.1, 0, SR 09111
grapefruit-juice: 39, 0.5, 9.2, 0, 0.1, 1, SR 09404
grapefruit-zest: 97, 1.5, 25, 10.6, 0.2, 3, like SR 09216
grapes: 69, 0.7, 18.1, 0.9, 0.2, 2, SR 09132
grapeseed-oil: 884, 0, 0, 0, 100, 0, SR 04517
grappa: 231, 0, 0, 0, 0, 1, like SR 14037
gray-mullet-fillet: 117, 19.4, 0, 0, 3.8, 65, SR 15055
green-bell-pepper: 20, 0.9, 4.6, 1.7, 0.2, 3, SR 11333
green-cabbage: 25, 1.3, 5.8, 2.5, 0.1, 18, SR 11109
green-garlic: 32, 1.8, 7.3, 2.6, 0.2, 16, like SR 11291
green-mango: 60, 0.8, 15, 1.6, 0.4, 1, like SR 09176
green-olive: 145, 1, 3.8, 3.3, 15.3, 1556, SR 09195
green-papaya: 43, 0.5, 10.8, 1.7, 0.3, 8, like SR 09226
green-peppercorns: 251, 10.4, 64, 25.3, 3.3, 20, like SR 02030
green-plantain: 145, 1.2, 33.6, 2.5, 0.7, 0, FDC 2710818
green-tomato: 23, 1.2, 5.1, 1.1, 0.2, 13, SR 11527
greengage: 46, 0.7, 11.4, 1.4, 0.3, 0, like SR 09279
ground-allspice: 263, 6.1, 72.1, 21.6, 8.7, 77, SR 02001
ground-ancho-chili: 281, 11.9, 51.4, 21.6, 8.2, 43, like SR 11978
ground-anise: 337, 17.6, 50, 14.6, 15.9, 16, like SR 02002
ground-beef: 254, 17.2, 0, 0, 20, 66, SR 23572
ground-bison: 223, 18.7, 0, 0, 15.9, 66, SR 17330
ground-caraway: 333, 19.8, 49.9, 38, 14.6, 17, SR 02005
ground-cardamom: 311, 10.8, 68.5, 28, 6.7, 18, SR 02006
ground-chicken: 143, 17.4, 0, 0, 8.1, 60, SR 05332
ground-chipotle: 318, 12, 56.6, 27.2, 17.3, 30, like SR 02031
ground-cinnamon: 247, 4, 80.6, 53.1, 1.2, 10, SR 02010
ground-cloves: 274, 6, 65.5, 33.9, 13, 277, SR 02011
ground-coriander: 298, 12.4, 55, 41.9, 17.8, 35, SR 02013
ground-cumin: 375, 17.8, 44.2, 10.5, 22.3, 168, SR 02014
ground-fennel: 345, 15.8, 52.3, 39.8, 14.9, 88, SR 02018
ground-flaxseed: 534, 18.3, 28.9, 27.3, 42.2, 30, SR 12220
ground-ginger: 335, 9, 71.6, 14.1, 4.2, 27, SR 02021
ground-lamb: 282, 16.6, 0, 0, 23.4, 59, SR 17224
ground-mace: 475, 6.7, 50.5, 20.2, 32.4, 80, SR 02022
ground-nutmeg: 525, 5.8, 49.3, 20.8, 36.3, 16, SR 02025
ground-pecans: 691, 9.2, 13.9, 9.6, 72, 0, SR 12142
ground-pork: 263, 16.9, 0, 0, 21.2, 56, SR 10219
ground-turkey: 148, 19.7, 0, 0, 7.7, 58, SR 05305
ground-turmeric: 312, 9.7, 67.1, 22.7, 3.2, 27, SR 02043
ground-veal: 197, 18.6, 0, 0, 13.1, 103, SR 17142
ground-venison: 157, 21.8, 0, 0, 7.1, 75, SR 17343
ground-walnuts: 654, 15.2, 13.7, 6.7, 65.2, 2, SR 12155
grouper-fillet: 92, 19.4, 0, 0, 1, 53, SR 15031
grouse: 133, 23.6, 0, 0, 3.6, 37, like SR 05154
guanciale: 748, 5, 0, 0, 80.5, 2684, like SR 10165
guava: 68, 2.5, 14.3, 5.4, 0.9, 2, SR 09139
guinea-fowl: 158, 23.4, 0, 0, 6.5, 67, SR 05151
guinea-fowl-breast: 158, 23.4, 0, 0, 6.5, 67, like SR 05151
gurnard-fillet: 90, 18.4, 0, 0, 1.3, 74, like SR 15070
habanero: 40, 1.9, 8.8, 1.5, 0.4, 9, like SR 11819
haddock-fillet: 74, 16.3, 0, 0, 0.5, 213, SR 15033
hake-fillet: 90, 18.3, 0, 0, 1.3, 72, like SR 15132
halibut-fillet: 91, 18.6, 0, 0, 1.3, 68, SR 15036
halibut-steak: 91, 18.6, 0, 0, 1.3, 68, SR 15036
ham: 163, 16.6, 3.8, 1.3, 8.6, 1143, like SR 07029
ham-stock: 13, 2, 1.2, 0, 0.1, 198, like SR 06170
hanger-steak: 187, 20.4, 0, 0, 11.7, 64, like SR 23217
harissa: 140, 3, 12, 5, 9, 1200, estimate
hazelnut-butter: 628, 14.9, 16.7, 9.7, 60.8, 0, like SR 12120
hazelnut-flour: 628, 14.9, 16.7, 9.7, 60.8, 0, like SR 12120
hazelnut-oil: 884, 0, 0, 0, 100, 0, SR 04532
hazelnuts: 628, 14.9, 16.7, 9.7, 60.8, 0, SR 12120
hearts-of-palm: 28, 2.5, 4.6, 2.4, 0.6, 426, SR 11961
hemp-hearts: 553, 31.6, 8.7, 4, 48.8, 5, SR 12012
herring-fillet: 158, 18, 0, 0, 9, 90, SR 15039
hoki-fillet: 90, 18.3, 0, 0, 1.3, 72, like SR 15132
holy-basil: 23, 3.1, 2.6, 1.6, 0.6, 4, like SR 02044
homemade-barbecue-sauce: 145, 1.6, 32, 1.6, 2.6, 460, estimate
homemade-caesar-dressing: 470, 6, 3, 0.8, 50, 790, estimate
homemade-cassava-bun: 280, 4, 47, 4.5, 9, 310, estimate
homemade-cassava-tortilla: 350, 0.6, 57, 3.2, 12.5, 375, estimate
homemade-ketchup: 147, 3, 29, 4, 3, 770, estimate
homemade-mayonnaise: 680, 1, 0.6, 0, 74.8, 635, like SR 04025
homemade-pesto: 600, 4, 6, 1.5, 63, 570, estimate
homemade-ranch-dressing: 480, 2, 3, 0, 53, 510, estimate
honey: 304, 0.3, 82.4, 0.2, 0, 4, SR 19296
honeydew-melon: 36, 0.5, 9.1, 0.8, 0.1, 18, SR 09184
honeynut-squash: 45, 1, 11.7, 2, 0.1, 4, like SR 11485
hot-paprika: 282, 14.1, 54, 34.9, 12.9, 68, like SR 02028
hot-sauce: 11, 0.5, 1.8, 0.3, 0.4, 2643, SR 06168
hot-smoked-salmon: 117, 18.3, 0, 0, 4.3, 672, like SR 15077
huckleberries: 57, 0.7, 14.5, 2.4, 0.3, 1, like SR 09050
ice: 0, 0, 0, 0, 0, 4, SR 14411
ice-cube: 0, 0, 0, 0, 0, 4, like SR 14411
iceberg-lettuce: 14, 0.9, 3, 1.2, 0.1, 10, SR 11252
instant-coffee: 353, 12.2, 75.4, 0, 0.5, 37, SR 14214
instant-yeast: 325, 40.4, 41.2, 26.9, 7.6, 51, like SR 18375
italian-sausage: 346, 14.2, 0.7, 0, 31.3, 731, SR 07036
jalapeno: 29, 0.9, 6.5, 2.8, 0.4, 3, SR 11979
japanese-cucumber: 15, 0.7, 3.6, 0.5, 0.1, 2, like SR 11205
japanese-eggplant: 25, 1, 5.9, 3, 0.2, 2, like SR 11209
jerk-seasoning: 282, 13.5, 49.7, 34.8, 14.3, 2867, like SR 02009
jerusalem-artichoke: 73, 2, 17.4, 1.6, 0, 4, SR 11226
jicama: 38, 0.7, 8.8, 4.9, 0.1, 4, SR 11603
john-dory-fillet: 70, 12.4, 0, 0, 1.9, 296, like SR 15028
kabocha-squash: 34, 0.9, 8.6, 1.5, 0.1, 4, like SR 11643
kalamata-olive: 145, 1, 3.8, 3.3, 15.3, 1556, like SR 09195
kale: 49, 4.3, 8.8, 3.6, 0.9, 38, SR 11233
kashmiri-chili-powder: 282, 14.1, 54, 34.9, 12.9, 68, like SR 02028
kielbasa: 325, 10.8, 3.7, 0, 29.6, 928, SR 07970
kimchi: 15, 1.1, 2.4, 1.6, 0.5, 498, SR 11118
king-oyster-mushroom: 33, 3.3, 6.1, 2.3, 0.4, 18, like SR 11987
kipper: 217, 24.6, 0, 0, 12.4, 918, SR 15042
kirsch: 231, 0, 0, 0, 0, 1, like SR 14037
kiwi: 61, 1.1, 14.7, 3, 0.5, 3, SR 09148
kohlrabi: 27, 1.7, 6.2, 3.6, 0.1, 20, SR 11241
kosher-salt: 0, 0, 0, 0, 0, 38758, SR 02047
kumquat: 71, 1.9, 15.9, 6.5, 0.9, 10, SR 09149
lacinato-kale: 49, 4.3, 8.8, 3.6, 0.9, 38, like SR 11233
lamb-breast: 372, 14.5, 0, 0, 34.4, 56, like SR 17029
lamb-kidney: 97, 15.7, 0.8, 0, 3, 156, SR 17195
lamb-leg-steak: 230, 17.9, 0, 0, 17.1, 56, SR 17011
lamb-liver: 139, 20.4, 1.8, 0, 5, 70, SR 17199
lamb-loin: 143, 20.9, 0, 0, 5.9, 68, SR 17026
lamb-loin-chop: 279, 17.2, 0, 0, 22.8, 59, SR 17236
lamb-neck: 244, 17.1, 0, 0, 19, 63, like SR 17242
lamb-rib-chop: 342, 15.3, 0, 0, 30.7, 58, SR 17239
lamb-rump: 272, 16.9, 0, 0, 22.1, 56, SR 17019
lamb-shank: 201, 18.9, 0, 0, 13.4, 72, SR 17228
lamb-shoulder: 244, 17.1, 0, 0, 19, 63, SR 17242
lamb-shoulder-chop: 264, 16.6, 0, 0, 21.4, 61, SR 17035
lamb-stock: 16, 2, 1.2, 0, 0.6, 30, like SR 06970
lambs-lettuce: 21, 2, 3.6, 0, 0.4, 4, SR 11190
langoustine: 77, 16.5, 0, 0, 0.8, 423, like SR 15147
lard: 902, 0, 0, 0, 100, 0, SR 04002
leaf-lettuce: 15, 1.4, 2.9, 1.3, 0.1, 28, SR 11253
leek: 61, 1.5, 14.2, 1.8, 0.3, 20, SR 11246
leek-greens: 61, 1.5, 14.2, 1.8, 0.3, 20, like SR 11246
leg-of-lamb: 209, 18.5, 0, 0, 14.4, 57, SR 17230
leg-of-pork: 245, 17.4, 0, 0, 18.9, 47, SR 10008
lemon: 29, 1.1, 9.3, 2.8, 0.3, 2, SR 09150
lemon-extract: 288, 0.1, 12.7, 0, 0.1, 9, like SR 02050
lemon-juice: 22, 0.3, 6.9, 0.3, 0.2, 1, SR 09152
lemon-pepper: 150, 5, 35, 12, 2, 15000, estimate
lemon-thyme: 101, 5.6, 24.4, 14, 1.7, 9, like SR 02049
lemon-zest: 47, 1.5, 16, 10.6, 0.3, 6, SR 09156
lemongrass: 99, 1.8, 25.3, 0, 0.5, 6, SR 11972
lettuce: 15, 1.4, 2.9, 1.3, 0.1, 28, like SR 11253
light-coconut-milk: 70, 0.7, 2, 0, 7, 15, estimate
light-olive-oil: 884, 0, 0, 0, 100, 2, SR 04053
lime: 30, 0.7, 10.5, 2.8, 0.2, 2, SR 09159
lime-juice: 25, 0.4, 8.4, 0.4, 0.1, 2, SR 09160
lime-zest: 47, 1.5, 16, 10.6, 0.3, 6, like SR 09156
ling-fillet: 87, 19, 0, 0, 0.6, 135, SR 15044
little-gem-lettuce: 17, 1.2, 3.3, 2.1, 0.3, 8, like SR 11251
lobster-tail: 77, 16.5, 0, 0, 0.8, 423, SR 15147
long-green-chili: 32, 1.7, 6.7, 3.7, 0.4, 10, like SR 11977
lotus-root: 74, 2.6, 17.2, 4.9, 0.1, 40, SR 11254
lumpfish-roe: 264, 24.6, 4, 0, 17.9, 1500, like SR 15012
lychee: 66, 0.8, 16.5, 1.3, 0.4, 1, SR 09164
macadamia-nuts: 718, 7.9, 13.8, 8.6, 75.8, 5, SR 12131
macadamia-oil: 884, 0, 0, 0, 100, 0, like SR 04532
mace-blade: 475, 6.7, 50.5, 20.2, 32.4, 80, SR 02022
mackerel-fillet: 205, 18.6, 0, 0, 13.9, 90, SR 15046
madeira: 152, 0.2, 11.7, 0, 0, 9, like SR 14536
mahi-mahi-fillet: 85, 18.5, 0, 0, 0.7, 88, SR 15023
maitake-mushrooms: 31, 1.9, 7, 2.7, 0.2, 1, SR 11993
mango: 60, 0.8, 15, 1.6, 0.4, 1, SR 09176
mango-juice: 60, 0.8, 15, 1.6, 0.4, 1, like SR 09176
mango-puree: 60, 0.8, 15, 1.6, 0.4, 1, like SR 09176
maple-syrup: 260, 0, 67, 0, 0.1, 12, SR 19353
marinara-sauce: 50, 1.4, 7.4, 1.8, 1.6, 437, SR 06931
medjool-date: 277, 1.8, 75, 6.7, 0.1, 1, SR 09421
merguez-sausage: 346, 14.3, 0.7, 0, 31.3, 731, like SR 07036
mezcal: 231, 0, 0, 0, 0, 1, like SR 14037
microgreens: 25, 2.6, 3.6, 1.6, 0.7, 27, like SR 11959
mini-sweet-pepper: 31, 1, 6, 2.1, 0.3, 4, like SR 11821
mixed-bell-pepper: 31, 1, 6, 2.1, 0.3, 4, like SR 11821
mixed-berries: 43, 1.4, 9.6, 5.3, 0.5, 1, like SR 09042
mixed-dried-fruit: 299, 3.1, 79.2, 3.7, 0.5, 11, like SR 09298
mixed-mushrooms: 22, 3.1, 3.3, 1, 0.3, 5, like SR 11260
mixed-olive: 145, 1, 3.8, 3.3, 15.3, 1556, SR 09195
mixed-peppercorns: 251, 10.4, 64, 25.3, 3.3, 20, like SR 02030
mixed-salad-greens: 15, 1.4, 2.9, 1.3, 0.1, 28, like SR 11253
mixed-spice: 342, 5.8, 69.3, 14.8, 12.6, 52, like SR 02035
mixed-tree-nuts: 615, 15.5, 22.3, 5.5, 56.2, 11, like SR 12138
mizuna: 27, 2.9, 4.7, 3.2, 0.4, 20, like SR 11270
monkfish-fillet: 76, 14.5, 0, 0, 1.5, 18, SR 15054
morel-mushroom: 31, 3.1, 5.1, 2.8, 0.6, 21, SR 11240
mushroom-powder: 296, 9.6, 75.4, 11.5, 1, 13, like SR 11268
mussels: 86, 11.9, 3.7, 0, 2.2, 286, SR 15164
mustard-greens: 27, 2.9, 4.7, 3.2, 0.4, 20, SR 11270
mustard-oil: 884, 0, 0, 0, 100, 0, SR 04583
mustard-powder: 508, 26.1, 28.1, 12.2, 36.2, 13, SR 02024
mustard-seeds: 508, 26.1, 28.1, 12.2, 36.2, 13, like SR 02024
mutton: 264, 16.6, 0, 0, 21.4, 61, like SR 17035
napa-cabbage: 16, 1.2, 3.2, 1.2, 0.2, 9, SR 11119
nasturtium-leaf: 11, 2.3, 1.3, 0.5, 0.1, 41, like SR 11591
nectarine: 44, 1.1, 10.6, 1.7, 0.3, 0, SR 09191
nettles: 42, 2.7, 7.5, 6.9, 0.1, 4, SR 35205
new-potato: 70, 1.9, 15.9, 1.7, 0.1, 18, like SR 11355
nicoise-olive: 145, 1, 3.8, 3.3, 15.3, 1556, like SR 09195
non-iodized-sea-salt: 0, 0, 0, 0, 0, 38758, SR 02047
nutritional-yeast: 380, 50, 35, 20, 4, 150, estimate
octopus: 82, 14.9, 2.2, 0, 1, 230, SR 15166
oil-cured-olive: 145, 1, 3.8, 3.3, 15.3, 1556, like SR 09195
okra: 33, 1.9, 7.5, 3.2, 0.2, 7, SR 11278
old-bay-seasoning: 130, 6, 17, 7, 7, 23000, estimate
olive-brine: 4, 0, 1, 0, 0, 1500, estimate
olive-oil: 884, 0, 0, 0, 100, 2, SR 04053
olive-oil-spray: 884, 0, 0, 0, 100, 2, like SR 04053
olive-paste: 115, 0.8, 6.3, 3.2, 10.7, 735, like SR 09193
onion-flakes: 349, 8.9, 83.3, 9.2, 0.5, 21, SR 11284
onion-free-chicken-broth: 16, 2, 1.2, 0, 0.6, 30, like SR 06970
onion-juice: 40, 1.1, 9.3, 1.7, 0.1, 4, like SR 11282
onion-powder: 341, 10.4, 79.1, 15.2, 1, 73, SR 02026
onion-salt: 0, 0, 0, 0, 0, 38758, like SR 02047
orange: 47, 0.9, 11.8, 2.4, 0.1, 0, SR 09200
orange-bell-pepper: 31, 1, 6, 2.1, 0.3, 4, like SR 11821
orange-extract: 288, 0.1, 12.7, 0, 0.1, 9, like SR 02050
orange-juice: 45, 0.7, 10.4, 0.2, 0.2, 1, SR 09206
orange-roughy-fillet: 76, 16.4, 0, 0, 0.7, 72, SR 15073
orange-zest: 97, 1.5, 25, 10.6, 0.2, 3, SR 09216
oyster: 81, 9.4, 5, 0, 2.3, 106, SR 15171
oyster-mushroom: 33, 3.3, 6.1, 2.3, 0.4, 18, SR 11987
padron-pepper: 20, 0.9, 4.6, 1.7, 0.2, 3, like SR 11333
palm-shortening: 884, 0, 0, 0, 100, 0, like SR 04055
pancetta: 417, 12.6, 1.3, 0, 39.7, 662, like SR 10123
papaya: 43, 0.5, 10.8, 1.7, 0.3, 8, SR 09226
paprika: 282, 14.1, 54, 34.9, 12.9, 68, SR 02028
parsley: 36, 3, 6.3, 3.3, 0.8, 56, SR 11297
parsley-root: 75, 1.2, 18, 4.9, 0.3, 10, like SR 11298
parsnip: 75, 1.2, 18, 4.9, 0.3, 10, SR 11298
partridge: 181, 22.7, 0, 0, 9.3, 40, like SR 05153
partridge-breast: 133, 24.4, 0, 0, 3.3, 33, like SR 05155
passion-fruit: 97, 2.2, 23.4, 10.4, 0.7, 28, SR 09231
passion-fruit-juice: 51, 0.4, 13.6, 0.2, 0.1, 6, SR 09232
passion-fruit-puree: 51, 0.4, 13.6, 0.2, 0.1, 6, like SR 09232
pastrami: 147, 21.8, 0.4, 0, 5.8, 1078, SR 13355
pattypan-squash: 18, 1.2, 3.8, 1.2, 0.2, 1, SR 11475
peach: 39, 0.9, 9.5, 1.5, 0.2, 0, SR 09236
peach-juice: 39, 0.9, 9.5, 1.5, 0.3, 0, like SR 09236
pear: 57, 0.4, 15.2, 3.1, 0.1, 1, SR 09252
pear-juice: 46, 0.1, 11.3, 0.2, 0.1, 4, like SR 09016
pearl-onion: 40, 1.1, 9.3, 1.7, 0.1, 4, like SR 11282
pecan-halves: 691, 9.2, 13.9, 9.6, 72, 0, SR 12142
pecans: 691, 9.2, 13.9, 9.6, 72, 0, SR 12142
peppermint-extract: 288, 0.1, 12.7, 0, 0.1, 9, like SR 02050
pepperoncini: 27, 0.9, 4.7, 2.6, 0.9, 1671, like SR 11632
pepperoni: 504, 19.2, 1.2, 0, 46.3, 1582, SR 07057
perch-fillet: 91, 19.4, 0, 0, 0.9, 62, SR 15060
perry: 82, 0.1, 2.6, 0, 0, 5, like SR 14106
persian-cucumber: 15, 0.7, 3.6, 0.5, 0.1, 2, like SR 11205
persimmon: 70, 0.6, 18.6, 3.6, 0.2, 1, SR 09263
pheasant: 181, 22.7, 0, 0, 9.3, 40, SR 05153
pheasant-breast: 133, 24.4, 0, 0, 3.3, 33, SR 05155
physalis: 53, 1.9, 11.2, 0, 0.7, 0, SR 09138
pickled-chili: 27, 0.9, 4.7, 2.6, 0.9, 1671, like SR 11632
pickled-jalapenos: 27, 0.9, 4.7, 2.6, 0.9, 1671, SR 11632
pickling-cucumber: 15, 0.7, 3.6, 0.5, 0.1, 2, like SR 11205
pickling-spice: 298, 12.4, 55, 41.9, 17.8, 35, like SR 02013
pigeon-breast: 134, 21.8, 0, 0, 4.5, 55, SR 05162
pigs-foot: 212, 23.2, 0, 0, 12.6, 132, SR 10102
pike-fillet: 88, 19.3, 0, 0, 0.7, 39, SR 15062
pimento: 23, 1.1, 5.1, 1.9, 0.3, 14, SR 11943
pimento-stuffed-olive: 145, 1, 3.8, 3.3, 15.3, 1556, SR 09195
pine-nuts: 673, 13.7, 13.1, 3.7, 68.4, 2, SR 12147
pineapple: 50, 0.5, 13.1, 1.4, 0.1, 1, SR 09266
pineapple-juice: 53, 0.4, 12.9, 0.2, 0.1, 2, SR 09273
piquillo-pepper: 23, 1.1, 5.1, 1.9, 0.3, 14, like SR 11943
pisco: 231, 0, 0, 0, 0, 1, like SR 14037
pistachio-butter: 560, 20.2, 27.2, 10.6, 45.3, 1, like SR 12151
pistachio-oil: 884, 0, 0, 0, 100, 0, like SR 04529
pistachios: 560, 20.2, 27.2, 10.6, 45.3, 1, SR 12151
plaice-fillet: 70, 12.4, 0, 0, 1.9, 296, SR 15028
plum: 46, 0.7, 11.4, 1.4, 0.3, 0, SR 09279
plum-tomato: 18, 0.9, 3.9, 1.2, 0.2, 5, SR 11529
poblano: 20, 0.9, 4.6, 1.7, 0.2, 3, like SR 11333
pointed-cabbage: 25, 1.3, 5.8, 2.5, 0.1, 18, SR 11109
pollock-fillet: 92, 19.4, 0, 0, 1, 86, SR 15065
pomegranate: 83, 1.7, 18.7, 4, 1.2, 3, SR 09286
pomegranate-concentrate: 270, 1, 66, 0, 0, 40, estimate
pomegranate-juice: 54, 0.1, 13.1, 0.1, 0.3, 9, SR 09442
pomegranate-seeds: 83, 1.7, 18.7, 4, 1.2, 3, SR 09286
pomelo: 38, 0.8, 9.6, 1, 0, 1, SR 09295
poppy-seeds: 525, 18, 28.1, 19.5, 41.6, 26, SR 02033
pork-belly: 518, 9.3, 0, 0, 53, 32, SR 10005
pork-cheek: 236, 17.2, 0, 0, 18, 65, like SR 10070
pork-cutlet: 136, 20.5, 0, 0, 5.4, 55, SR 10010
pork-fatback: 812, 2.9, 0, 0, 88.7, 11, SR 10004
pork-liver: 134, 21.4, 2.5, 0, 3.6, 87, SR 10110
pork-loin: 166, 21.3, 0, 0, 8.3, 47, SR 10224
pork-rinds: 544, 61.3, 0, 0, 31.3, 1818, SR 19041
pork-sausage: 288, 15.4, 0.9, 0, 24.8, 739, SR 07063
pork-shoulder: 186, 17.4, 0, 0, 12.4, 61, SR 10080
pork-shoulder-steak: 186, 17.4, 0, 0, 12.4, 61, SR 10080
pork-spareribs: 277, 15.5, 0, 0, 23.4, 81, SR 10088
pork-stock: 13, 2, 1.2, 0, 0.1, 198, like SR 06170
pork-tenderloin: 120, 20.6, 0, 0, 3.5, 52, SR 10218
port-wine: 160, 0.2, 13.7, 0, 0, 9, SR 14057
portobello-mushroom: 22, 2.1, 3.9, 1.3, 0.3, 9, SR 11265
potato-starch: 357, 0.3, 88.2, 3.4, 0.1, 2, like SR 20003
poultry-seasoning: 307, 9.6, 65.6, 11.3, 7.5, 27, SR 02034
prepared-horseradish: 48, 1.2, 11.3, 3.3, 0.7, 420, SR 02055
preserved-lemon: 25, 1, 7, 3, 0.3, 4000, estimate
prosciutto: 195, 27.8, 0.3, 0, 8.3, 2695, like SR 10141
prune: 240, 2.2, 63.9, 7.1, 0.4, 2, SR 09291
prune-juice: 71, 0.6, 17.4, 1, 0, 4, SR 09294
psyllium-husk: 200, 2, 88, 80, 0.5, 100, estimate
psyllium-husk-powder: 200, 2, 88, 80, 0.5, 100, estimate
pumpkin: 26, 1, 6.5, 0.5, 0.1, 1, SR 11422
pumpkin-pie-spice: 342, 5.8, 69.3, 14.8, 12.6, 52, SR 02035
pumpkin-puree: 34, 1.1, 8.1, 2.9, 0.3, 5, SR 11424
pumpkin-seed-oil: 884, 0, 0, 0, 100, 0, like SR 04528
pumpkin-seeds: 559, 30.2, 10.7, 6, 49, 7, SR 12014
pure-ground-chili: 318, 12, 56.6, 27.2, 17.3, 30, like SR 02031
purslane: 20, 2, 3.4, 0, 0.4, 45, SR 11427
quail: 192, 19.6, 0, 0, 12.1, 53, SR 05157
quail-egg: 158, 13.1, 0.4, 0, 11.1, 141, SR 01140
quick-cooking-tapioca: 358, 0.2, 88.7, 0.9, 0, 1, like SR 20068
quince: 57, 0.4, 15.3, 1.9, 0.1, 4, SR 09296
rabbit: 136, 20.1, 0, 0, 5.5, 41, SR 17177
rabbit-leg: 136, 20.1, 0, 0, 5.5, 41, SR 17177
rack-of-lamb: 342, 15.3, 0, 0, 30.7, 58, SR 17239
rack-of-pork: 186, 20.3, 0, 0, 11, 56, SR 10044
radicchio: 23, 1.4, 4.5, 0.9, 0.2, 22, SR 11952
radish: 16, 0.7, 3.4, 1.6, 0.1, 39, SR 11429
radish-sprouts: 43, 3.8, 3.6, 0, 2.5, 6, SR 11676
raisins: 299, 3.1, 79.2, 3.7, 0.5, 11, SR 09298
ramps: 61, 1.5, 14.2, 1.8, 0.3, 20, like SR 11246
ras-el-hanout: 325, 14.3, 55.8, 53.2, 14, 52, like SR 02015
raspberries: 52, 1.2, 11.9, 6.5, 0.7, 1, SR 09302
raspberry-puree: 52, 1.2, 11.9, 6.5, 0.7, 1, like SR 09302
raspberry-vinegar: 19, 0, 0.3, 0, 0, 8, like SR 02068
razor-clam: 86, 14.7, 3.6, 0, 1, 601, like SR 15157
red-bell-pepper: 31, 1, 6, 2.1, 0.3, 4, SR 11821
red-cabbage: 31, 1.4, 7.4, 2.1, 0.2, 27, SR 11112
red-chili: 40, 1.9, 8.8, 1.5, 0.4, 9, SR 11819
red-mullet-fillet: 117, 19.4, 0, 0, 3.8, 65, like SR 15055
red-onion: 40, 1.1, 9.3, 1.7, 0.1, 4, like SR 11282
red-palm-oil: 884, 0, 0, 0, 100, 0, SR 04055
red-pepper-flakes: 318, 12, 56.6, 27.2, 17.3, 30, like SR 02031
red-potato: 70, 1.9, 15.9, 1.7, 0.1, 18, SR 11355
red-wine: 85, 0.1, 2.6, 0, 0, 4, SR 14096
red-wine-vinegar: 19, 0, 0.3, 0, 0, 8, SR 02068
redcurrants: 56, 1.4, 13.8, 4.3, 0.2, 1, SR 09084
refined-coconut-oil: 892, 0, 0, 0, 99.1, 0, SR 04047
rhubarb: 21, 0.9, 4.5, 1.8, 0.2, 4, SR 09307
rib-eye-steak: 228, 19.3, 0.1, 0, 16.7, 52, SR 23230
roast-beef: 163, 29.9, 0, 0, 3.9, 67, SR 13418
roast-lamb: 258, 25.6, 0, 0, 16.5, 66, SR 17012
roast-pork: 248, 27.1, 0, 0, 14.7, 59, SR 10023
roast-turkey-breast: 106, 14.8, 2.2, 0, 3.8, 898, like SR 07081
roasted-red-pepper: 18, 0.8, 3.9, 1.2, 0.3, 1369, like SR 11916
rockfish-fillet: 90, 18.4, 0, 0, 1.3, 74, SR 15070
romaine-heart: 17, 1.2, 3.3, 2.1, 0.3, 8, SR 11251
romaine-lettuce: 17, 1.2, 3.3, 2.1, 0.3, 8, SR 11251
romanesco: 25, 1.9, 5, 2, 0.3, 30, like SR 11135
romano-pepper: 31, 1, 6, 2.1, 0.3, 4, like SR 11821
rose-wine: 82, 0.1, 2.6, 0, 0, 5, like SR 14106
round-steak: 166, 22.1, 0, 0, 7.9, 60, SR 13891
rum: 231, 0, 0, 0, 0, 1, SR 14037
rump-steak: 201, 20.3, 0, 0, 12.7, 52, like SR 13929
russet-potato: 79, 2.1, 18.1, 1.3, 0.1, 5, SR 11353
rutabaga: 37, 1.1, 8.6, 2.3, 0.2, 12, SR 11435
saddle-of-lamb: 310, 16.3, 0, 0, 26.6, 56, SR 17023
safflower-oil: 884, 0, 0, 0, 100, 0, SR 04511
saffron: 310, 11.4, 65.4, 3.9, 5.8, 148, SR 02037
salami: 407, 22.6, 1.6, 0, 33.7, 2260, SR 07071
salmon-fillet: 208, 20.4, 0, 0, 13.4, 59, SR 15236
salmon-roe: 264, 24.6, 4, 0, 17.9, 1500, like SR 15012
salmon-steak: 208, 20.4, 0, 0, 13.4, 59, SR 15236
salsify: 82, 3.3, 18.6, 3.3, 0.2, 20, SR 11437
salt-cod: 290, 62.8, 0, 0, 2.4, 7027, SR 15018
salted-butter: 717, 0.8, 0.1, 0, 81.1, 643, SR 01001
sambal-oelek: 11, 0.5, 1.8, 0.3, 0.4, 2643, like SR 06168
sansho-pepper: 251, 10.4, 64, 25.3, 3.3, 20, like SR 02030
sauerkraut: 19, 0.9, 4.3, 2.9, 0.1, 661, like SR 11439
savoy-cabbage: 27, 2, 6.1, 3.1, 0.1, 28, SR 11114
scallion: 32, 1.8, 7.3, 2.6, 0.2, 16, SR 11291
scallion-greens: 27, 1, 5.7, 1.8, 0.5, 15, SR 11292
scotch-bonnet: 40, 1.9, 8.8, 1.5, 0.4, 9, like SR 11819
sea-aster: 20, 2, 3.4, 0, 0.4, 45, like SR 11427
sea-bass-fillet: 97, 18.4, 0, 0, 2, 68, SR 15091
sea-bream-fillet: 97, 18.4, 0, 0, 2, 68, like SR 15091
sea-purslane: 20, 2, 3.4, 0, 0.4, 45, like SR 11427
sea-salt: 0, 0, 0, 0, 0, 38758, SR 02047
sea-scallop: 69, 12.1, 3.2, 0, 0.5, 392, SR 15172
sea-trout-fillet: 148, 20.8, 0, 0, 6.6, 52, like SR 15114
serrano-chili: 32, 1.7, 6.7, 3.7, 0.4, 10, SR 11977
serrano-ham: 195, 27.8, 0.3, 0, 8.3, 2695, like SR 10141
sesame-seeds: 631, 20.4, 11.7, 11.6, 61.2, 47, SR 12201
shad-fillet: 197, 16.9, 0, 0, 13.8, 51, SR 15094
shallot: 72, 2.5, 16.8, 3.2, 0.1, 12, SR 11677
shellfish-stock: 16, 2.3, 0, 0, 0.8, 156, like SR 06174
sherry-vinegar: 19, 0, 0.3, 0, 0, 8, like SR 02068
shiitake-mushroom: 34, 2.2, 6.8, 2.5, 0.5, 9, SR 11238
shimeji-mushrooms: 37, 2.7, 7.8, 2.7, 0.3, 3, like SR 11950
shishito-pepper: 20, 0.9, 4.6, 1.7, 0.2, 3, like SR 11333
shredded-coconut: 660, 6.9, 23.6, 16.3, 64.5, 37, SR 12108
shrimp: 85, 20.1, 0, 0, 0.5, 119, SR 15270
shrimp-paste: 150, 28, 4, 0, 2, 12000, estimate
shucked-oyster: 81, 9.4, 5, 0, 2.3, 106, like SR 15171
sirloin-steak: 201, 20.3, 0, 0, 12.7, 52, SR 13929
skate-wing: 82, 17.8, 0, 0, 0.7, 54, like SR 15015
skirt-steak: 187, 20.4, 0, 0, 11.7, 64, SR 23217
slab-bacon: 417, 12.6, 1.3, 0, 39.7, 662, SR 10123
sliced-almonds: 579, 21.1, 21.6, 12.5, 49.9, 1, SR 12061
slivered-almonds: 579, 21.1, 21.6, 12.5, 49.9, 1, SR 12061
smoked-chicken: 98, 17.4, 2.9, 0, 1.9, 1032, SR 07961
smoked-eel: 236, 23.6, 0, 0, 14.9, 65, like SR 15026
smoked-garlic: 149, 6.4, 33.1, 2.1, 0.5, 17, like SR 11215
smoked-haddock: 116, 25.2, 0, 0, 1, 763, SR 15035
smoked-paprika: 282, 14.1, 54, 34.9, 12.9, 68, like SR 02028
smoked-salmon: 117, 18.3, 0, 0, 4.3, 672, SR 15077
smoked-sea-salt: 0, 0, 0, 0, 0, 38758, SR 02047
smoked-turkey: 106, 14.8, 2.2, 0, 3.8, 898, like SR 07081
snail: 90, 16.1, 2, 0, 1.4, 70, SR 90560
snapper-fillet: 100, 20.5, 0, 0, 1.3, 64, SR 15101
soft-shell-crab: 87, 18.1, 0, 0, 1.1, 293, like SR 15139
sole-fillet: 70, 12.4, 0, 0, 1.9, 296, SR 15028
sorrel: 22, 2, 3.2, 2.9, 0.7, 4, like SR 11616
sour-cherries: 50, 1, 12.2, 1.6, 0.3, 3, SR 09063
spaghetti-squash: 31, 0.6, 6.9, 1.5, 0.6, 17, SR 11492
sparkling-water: 0, 0, 0, 0, 0, 21, like SR 14121
sparkling-wine: 82, 0.1, 2.6, 0, 0, 5, like SR 14106
speck: 195, 27.8, 0.3, 0, 8.3, 2695, like SR 10141
spicy-brown-mustard: 60, 3.7, 5.8, 4, 3.3, 1104, like SR 02046
spinach: 23, 2.9, 3.6, 2.2, 0.4, 79, SR 11457
spring-greens: 32, 3, 5.4, 4, 0.6, 17, like SR 11161
sprouting-broccoli: 34, 2.8, 6.6, 2.6, 0.4, 33, like SR 11090
squab: 294, 18.5, 0, 0, 23.8, 54, SR 05160
squash-blossom: 15, 1, 3.3, 0, 0.1, 5, SR 11416
squid: 92, 15.6, 3.1, 0, 1.4, 44, SR 15175
star-fruit: 31, 1, 6.7, 2.8, 0.3, 2, SR 09060
steak-seasoning: 200, 8, 35, 15, 6, 13000, estimate
stevia: 0, 0, 100, 0, 0, 0, like SR 19918
straw-mushrooms: 32, 3.8, 4.6, 2.5, 0.7, 384, SR 11989
strawberries: 32, 0.7, 7.7, 2, 0.3, 1, SR 09316
strawberry-puree: 32, 0.7, 7.7, 2, 0.3, 1, like SR 09316
strip-steak: 228, 20.6, 0, 0, 15.5, 52, SR 13909
striped-bass-fillet: 97, 17.7, 0, 0, 2.3, 69, SR 15004
sun-dried-tomato: 258, 14.1, 55.8, 12.3, 3, 107, SR 11955
sun-dried-tomato-paste: 213, 5.1, 23.3, 5.8, 14.1, 266, like SR 11956
sunflower-oil: 884, 0, 0, 0, 100, 0, SR 04506
sunflower-seed-butter: 617, 17.3, 23.3, 5.7, 55.2, 3, SR 12040
sunflower-seed-flour: 584, 20.8, 20, 8.6, 51.5, 9, like SR 12036
sunflower-seeds: 584, 20.8, 20, 8.6, 51.5, 9, SR 12036
sweet-onion: 32, 0.8, 7.5, 0.9, 0.1, 8, SR 11294
sweet-potato: 86, 1.6, 20.1, 3, 0.1, 55, SR 11507
sweet-potato-puree: 101, 2, 23.2, 1.7, 0.2, 75, SR 11514
sweet-sherry: 160, 0.2, 13.7, 0, 0, 9, SR 14057
sweetbreads: 101, 17.2, 0, 0, 3.1, 67, SR 17218
swiss-chard: 19, 1.8, 3.7, 1.6, 0.2, 213, SR 11147
swordfish: 144, 19.7, 0, 0, 6.7, 81, SR 15110
t-bone-steak: 228, 20, 0, 0, 15.8, 35, SR 13907
tahini: 595, 17, 21.2, 9.3, 53.8, 115, SR 12166
tangerine: 53, 0.8, 13.3, 1.8, 0.3, 2, SR 09218
tangerine-juice: 43, 0.5, 10.1, 0.2, 0.2, 1, SR 09221
tapioca-pearls: 358, 0.2, 88.7, 0.9, 0, 1, SR 20068
tapioca-starch: 358, 0.2, 88.7, 0.9, 0, 1, like SR 20068
taro-root: 112, 1.5, 26.5, 4.1, 0.2, 11, SR 11518
tarragon-vinegar: 19, 0, 0.3, 0, 0, 8, like SR 02068
tatsoi: 13, 1.5, 2.2, 1, 0.2, 65, like SR 11116
tequila: 231, 0, 0, 0, 0, 1, SR 14037
thai-basil: 23, 3.1, 2.6, 1.6, 0.6, 4, like SR 02044
thai-chili: 40, 1.9, 8.8, 1.5, 0.4, 9, like SR 11819
thai-green-curry-paste: 100, 3, 18, 6, 2, 3500, estimate
thai-red-curry-paste: 100, 3, 18, 6, 2, 3500, estimate
thai-yellow-curry-paste: 100, 3, 18, 6, 2, 3500, estimate
tigernut-flour: 450, 5, 65, 25, 24, 10, estimate
tilapia-fillet: 96, 20.1, 0, 0, 1.7, 52, SR 15261
toasted-sesame-oil: 884, 0, 0, 0, 100, 0, like SR 04058
toasted-sesame-seeds: 567, 17, 26, 16.9, 48, 39, SR 12029
tomatillo: 32, 1, 5.8, 1.9, 1, 1, SR 11954
tomatillo-salsa: 38, 1.1, 6.4, 1.9, 0.9, 600, SR 27047
tomato: 18, 0.9, 3.9, 1.2, 0.2, 5, SR 11529
tomato-juice: 17, 0.8, 3.5, 0.4, 0.3, 253, SR 11540
tomato-paste: 82, 4.3, 18.9, 4.1, 0.5, 59, SR 11546
tomato-puree: 38, 1.6, 9, 1.9, 0.2, 28, like SR 11547
tomato-salsa: 29, 1.5, 6.6, 1.9, 0.2, 711, SR 06164
tri-tip: 165, 20.6, 0, 0, 8.6, 52, SR 13954
trout-fillet: 141, 19.9, 0, 0, 6.2, 51, SR 15240
trout-roe: 143, 22.3, 1.5, 0, 6.4, 91, SR 15072
truffle-oil: 884, 0, 0, 0, 100, 2, like SR 04053
truffle-salt: 0, 0, 0, 0, 0, 38758, like SR 02047
tuna-steak: 109, 24.4, 0, 0, 0.5, 45, SR 15127
turbot-fillet: 95, 16.1, 0, 0, 3, 150, SR 15129
turkey-bacon: 226, 15.9, 1.9, 0, 16.9, 1069, SR 07254
turkey-breast: 157, 21.9, 0, 0, 7, 59, SR 05191
turkey-crown: 157, 21.9, 0, 0, 7, 59, like SR 05191
turkey-cutlet: 114, 23.7, 0.1, 0, 1.5, 113, SR 05219
turkey-giblets: 124, 18.2, 0.1, 0, 5.1, 136, SR 05171
turkey-leg: 144, 19.5, 0, 0, 6.7, 74, SR 05193
turkey-neck: 125, 16.5, 0, 0, 6, 233, SR 05179
turkey-sausage: 155, 18.8, 0.5, 0, 8.1, 593, SR 07955
turkey-stock: 16, 2, 1.2, 0, 0.6, 30, like SR 06970
turkey-tenderloin: 114, 23.7, 0.1, 0, 1.5, 113, like SR 05219
turkey-thigh: 161, 19.5, 0, 0, 9.2, 75, SR 05742
turkey-wing: 197, 20.2, 0, 0, 12.3, 55, SR 05195
turnip: 28, 0.9, 6.4, 1.8, 0.1, 67, SR 11564
turnip-greens: 32, 1.5, 7.1, 3.2, 0.3, 40, SR 11568
unsweetened-chocolate: 642, 14.3, 28.4, 16.6, 52.3, 24, SR 19078
untoasted-sesame-oil: 884, 0, 0, 0, 100, 0, like SR 04058
urfa-pepper: 318, 12, 56.6, 27.2, 17.3, 30, like SR 02031
vanilla-extract: 288, 0.1, 12.7, 0, 0.1, 9, SR 02050
veal-breast: 208, 17.5, 0, 0, 14.8, 71, SR 17271
veal-chop: 177, 20.1, 0.1, 0, 10.1, 98, SR 17104
veal-cutlet: 107, 21.3, 0, 0, 1.8, 64, SR 17099
veal-kidney: 99, 15.8, 0.8, 0, 3.1, 178, SR 17197
veal-loin: 177, 20.1, 0.1, 0, 10.1, 98, SR 17104
veal-shank: 113, 19.1, 0, 0, 3.5, 84, SR 17276
veal-shoulder: 130, 19.3, 0, 0, 5.3, 91, SR 17116
veal-stock: 16, 2, 1.2, 0, 0.6, 30, like SR 06970
vegetable-broth: 6, 0.2, 1.2, 0, 0.1, 20, estimate
vegetable-marrow: 16, 1.2, 3.4, 1.1, 0.2, 2, like SR 11641
venison: 120, 23, 0, 0, 2.4, 51, SR 17164
venison-sausage: 332, 18.2, 0.3, 0, 28, 813, like SR 07956
venison-steak: 120, 23, 0, 0, 2.4, 51, SR 17164
venison-stock: 13, 2, 1.2, 0, 0.1, 198, like SR 06170
walleye-fillet: 93, 19.1, 0, 0, 1.2, 51, SR 15064
walnut-halves: 654, 15.2, 13.7, 6.7, 65.2, 2, SR 12155
walnut-oil: 884, 0, 0, 0, 100, 0, SR 04528
walnuts: 654, 15.2, 13.7, 6.7, 65.2, 2, SR 12155
water: 0, 0, 0, 0, 0, 4, SR 14411
water-chestnuts: 50, 0.9, 12.3, 2.5, 0.1, 8, SR 11590
water-spinach: 19, 2.6, 3.1, 2.1, 0.2, 113, SR 11503
watercress: 11, 2.3, 1.3, 0.5, 0.1, 41, SR 11591
watermelon: 30, 0.6, 7.5, 0.4, 0.1, 1, SR 09326
watermelon-juice: 30, 0.6, 7.5, 0.4, 0.1, 1, like SR 09326
watermelon-radish: 16, 0.7, 3.4, 1.6, 0.1, 39, like SR 11429
waxy-potato: 70, 1.9, 15.9, 1.7, 0.1, 18, like SR 11355
whelk: 137, 23.8, 7.8, 0, 0.4, 206, SR 15177
white-balsamic-vinegar: 88, 0.5, 17, 0, 0, 23, like SR 02069
white-currants: 56, 1.4, 13.8, 4.3, 0.2, 1, SR 09084
white-fish-fillet: 82, 17.8, 0, 0, 0.7, 54, like SR 15015
white-mushroom: 22, 3.1, 3.3, 1, 0.3, 5, SR 11260
white-onion: 40, 1.1, 9.3, 1.7, 0.1, 4, SR 11282
white-pepper: 296, 10.4, 68.6, 26.2, 2.1, 5, SR 02032
white-peppercorns: 296, 10.4, 68.6, 26.2, 2.1, 5, SR 02032
white-potato: 69, 1.7, 15.7, 2.4, 0.1, 16, SR 11354
white-wine: 82, 0.1, 2.6, 0, 0, 5, SR 14106
white-wine-vinegar: 19, 0, 0.3, 0, 0, 8, like SR 02068
whitebait: 97, 17.6, 0, 0, 2.4, 60, like SR 15099
whiting-fillet: 90, 18.3, 0, 0, 1.3, 72, SR 15132
whole-brill: 95, 16.1, 0, 0, 3, 150, like SR 15129
whole-chicken: 215, 18.6, 0, 0, 15.1, 70, SR 05006
whole-chicken-leg: 214, 16.4, 0.2, 0, 15.9, 84, SR 05075
whole-clove: 274, 6, 65.5, 33.9, 13, 277, like SR 02011
whole-cooked-lobster: 89, 19, 0, 0, 0.9, 486, SR 15148
whole-crab: 86, 17.4, 0.7, 0, 1, 295, SR 15143
whole-duck: 404, 11.5, 0, 0, 39.3, 63, SR 05139
whole-goose: 371, 15.9, 0, 0, 33.6, 73, SR 05146
whole-herring: 158, 18, 0, 0, 9, 90, SR 15039
whole-lobster: 77, 16.5, 0, 0, 0.8, 423, SR 15147
whole-mackerel: 205, 18.6, 0, 0, 13.9, 90, SR 15046
whole-nutmeg: 525, 5.8, 49.3, 20.8, 36.3, 16, SR 02025
whole-plaice: 70, 12.4, 0, 0, 1.9, 296, SR 15028
whole-red-mullet: 117, 19.4, 0, 0, 3.8, 65, like SR 15055
whole-salmon: 208, 20.4, 0, 0, 13.4, 59, SR 15236
whole-sea-bass: 97, 18.4, 0, 0, 2, 68, SR 15091
whole-sea-bream: 97, 18.4, 0, 0, 2, 68, like SR 15091
whole-snapper: 100, 20.5, 0, 0, 1.3, 64, SR 15101
whole-sole: 70, 12.4, 0, 0, 1.9, 296, SR 15028
whole-striped-bass: 97, 17.7, 0, 0, 2.3, 69, SR 15004
whole-trout: 141, 19.9, 0, 0, 6.2, 51, SR 15240
whole-turbot: 95, 16.1, 0, 0, 3, 150, SR 15129
whole-turkey: 143, 21.6, 0.1, 0, 5.6, 112, SR 05165
wild-boar: 122, 21.5, 0, 0, 3.3, 0, SR 17158
wild-duck: 211, 17.4, 0, 0, 15.2, 56, SR 05144
wild-garlic: 30, 3.3, 4.3, 2.5, 0.7, 3, like SR 11156
wine-vinegar: 19, 0, 0.3, 0, 0, 8, SR 02068
winter-melon: 13, 0.4, 3, 2.9, 0.2, 111, SR 11593
winter-squash: 34, 0.9, 8.6, 1.5, 0.1, 4, SR 11643
yellow-bell-pepper: 27, 1, 6.3, 0.9, 0.2, 2, SR 11951
yellow-mustard: 60, 3.7, 5.8, 4, 3.3, 1104, SR 02046
yellow-onion: 40, 1.1, 9.3, 1.7, 0.1, 4, SR 11282
yellow-plantain: 122, 1.3, 31.9, 2.3, 0.4, 4, SR 09277
yellow-squash: 19, 1, 3.9, 1, 0.3, 2, SR 11467
yukon-gold-potato: 77, 2, 17.5, 2.1, 0.1, 6, like SR 11352
yuzu-juice: 25, 0.4, 8.4, 0.4, 0.1, 2, like SR 09160
zaatar: 380, 12, 40, 22, 22, 3000, estimate
zucchini: 17, 1.2, 3.1, 1, 0.3, 8, SR 11477
zucchini-blossom: 15, 1, 3.3, 0, 0.1, 5, SR 11416
