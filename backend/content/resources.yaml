- category: Flours & starches
  name: Almond flour
  description: >-
    Makes tender cakes, cookies and crusts. Look for "blanched" and "super-fine" on the bag; almond
    meal keeps the skins and bakes darker and heavier. Store it in the fridge once opened.
  where: The baking aisle of most supermarkets. Large bags cost less at warehouse clubs.
  url: https://en.wikipedia.org/wiki/Almond_meal

- category: Flours & starches
  name: Coconut flour
  description: >-
    A very thirsty flour for muffins and pancakes, used in small amounts with plenty of egg. Coconut
    should be the only ingredient. It cannot replace another flour cup for cup.
  where: The baking or gluten-free aisle, and natural food stores.

- category: Flours & starches
  name: Cassava flour
  description: >-
    The whole root, dried and ground, for tortillas, flatbread and baking without nuts. The label
    should say cassava or yuca and nothing else. Toasted farinha and gari are too coarse.
  where: Natural food stores, larger supermarkets and online.
  url: https://en.wikipedia.org/wiki/Cassava

- category: Flours & starches
  name: Tapioca starch
  description: >-
    The starch washed out of cassava. It gives chew and stretch to doughs, and is also sold as
    tapioca flour. Check that it is not packed on a line shared with wheat.
  where: The baking aisle, and Asian or Brazilian groceries.
  url: https://en.wikipedia.org/wiki/Tapioca

- category: Flours & starches
  name: Arrowroot starch
  description: >-
    Thickens sauces and fruit fillings to a clear gloss, and crisps a coating. Stir it into cold
    liquid and add it late, as long boiling thins it. Look for pure arrowroot, since some is cut
    with potato starch.
  where: The baking aisle. Bags cost far less than the jars on the spice rack.
  url: https://en.wikipedia.org/wiki/Arrowroot

- category: Flours & starches
  name: Potato starch
  description: >-
    Gives a light, crackling crust to fried food. It is a nightshade. Buy starch, not potato flour,
    which is heavy and tastes of potato.
  where: The baking or kosher aisle, and Asian groceries.
  url: https://en.wikipedia.org/wiki/Potato_starch

- category: Flours & starches
  name: Ground flaxseed
  description: >-
    Binds crackers and thickens porridge. Golden flax is milder than brown. Choose an opaque bag
    with a distant date, and keep it in the freezer.
  where: The baking or cereal aisle.
  url: https://en.wikipedia.org/wiki/Flax

- category: Flours & starches
  name: Psyllium husk
  description: >-
    Holds water and lets a grain-free dough bend without breaking. Buy plain husks, with no
    flavoring or sweetener. The powder packs about twice as much into a spoon.
  where: Natural food stores and the supplement shelf.
  url: https://en.wikipedia.org/wiki/Psyllium

- category: Sweeteners
  name: Honey
  description: >-
    Sweetens glazes, dressings and moist bakes, and browns quickly. Look for honey alone, from a
    named place or producer. Never give it to a child under 12 months, even cooked.
  where: Farmers' markets, local beekeepers and any supermarket.
  url: https://en.wikipedia.org/wiki/Honey

- category: Sweeteners
  name: Maple syrup
  description: >-
    Dissolves at once, so it suits custards and cold dishes. The label should read "pure maple
    syrup"; the dark grade has the most flavor. Pancake syrup is mostly corn syrup.
  where: The breakfast aisle, warehouse clubs, or direct from a producer.
  url: https://en.wikipedia.org/wiki/Maple_syrup

- category: Sweeteners
  name: Coconut crystals
  description: >-
    Dried coconut blossom sap with a toffee taste, for cookies and other bakes that need a dry
    sweetener. Usually labeled coconut sugar. Check that no cane sugar is blended in.
  where: The baking aisle of most supermarkets.
  url: https://en.wikipedia.org/wiki/Coconut_sugar

- category: Sweeteners
  name: Coconut nectar
  description: >-
    The same sap as a thick, dark liquid, which can replace honey spoon for spoon. Coconut sap
    should be the only ingredient. Coconut syrup for drinks is flavored sugar.
  where: Natural food stores and online.

- category: Sweeteners
  name: Stevia
  description: >-
    Sweetens drinks and puddings by the pinch or drop, but adds no bulk or browning to a bake. Most
    packets are mainly dextrose or erythritol, so look for pure extract or ground leaf.
  where: Natural food stores, often beside the supplements.
  url: https://en.wikipedia.org/wiki/Stevia

- category: Fats
  name: Butter
  description: >-
    For baking, sauces and finishing vegetables. Our recipes assume unsalted. The label should list
    cream, perhaps with cultures, and no vegetable oil.
  where: The dairy case, or a farmers' market for butter from pastured cows.
  url: https://en.wikipedia.org/wiki/Butter

- category: Fats
  name: Ghee
  description: >-
    Butter with its water cooked off and its milk solids strained out, so that it sears without
    burning. It still counts as dairy. Avoid "vegetable ghee," which is hardened oil.
  where: Indian groceries, and the oil aisle of larger supermarkets.
  url: https://en.wikipedia.org/wiki/Ghee

- category: Fats
  name: Coconut oil
  description: >-
    The usual non-dairy swap in baking, as it sets firm when cool. Virgin oil tastes of coconut and
    refined oil is neutral. Neither should be hydrogenated.
  where: The oil or baking aisle.
  url: https://en.wikipedia.org/wiki/Coconut_oil

- category: Fats
  name: Olive oil
  description: >-
    For dressings, roasting and everyday frying. Choose extra-virgin in a dark bottle or tin, with a
    recent harvest date and no other oil blended in.
  where: Any supermarket, or a Mediterranean grocery for large tins.
  url: https://en.wikipedia.org/wiki/Olive_oil

- category: Fats
  name: Avocado oil
  description: >-
    A mild oil for mayonnaise and very hot pans. Look for 100% avocado oil, since dressings and
    sprays that bear the name are often blends.
  where: The oil aisle and warehouse clubs.
  url: https://en.wikipedia.org/wiki/Avocado_oil

- category: Fats
  name: Lard
  description: >-
    Makes supple tortillas and rich carnitas. Buy it chilled, with pork fat as the only ingredient;
    the blocks sold at room temperature are usually hydrogenated.
  where: Butchers, Mexican meat markets and farms that raise pigs.
  url: https://en.wikipedia.org/wiki/Lard

- category: Fats
  name: Beef tallow
  description: >-
    A firm, savory fat for browning stew meat and roasting roots. Make sure it is sold as food,
    since much is made for soap and skin care.
  where: Butchers and natural food stores, or render your own from suet.
  url: https://en.wikipedia.org/wiki/Tallow

- category: Fats
  name: Duck fat
  description: >-
    Gives roast potatoes their crispest crust. The jar should hold rendered duck fat alone. Strain
    and freeze what is left after roasting duck legs.
  where: Butchers, specialty grocers and some supermarket meat cases.

- category: Fats
  name: Garlic-infused oil
  description: >-
    Brings the taste of garlic to low-FODMAP cooking. Choose clear olive oil with no pieces in it.
    Buy it ready-made, as garlic stored in oil at home carries a risk of botulism.
  where: The oil aisle of larger supermarkets.

- category: Pantry
  name: Coconut milk
  description: >-
    Stands in for cream in soups, curries and desserts. Buy full-fat cans of coconut and water only;
    guar gum comes from a legume. The drink sold in cartons is too thin.
  where: The international aisle and Asian groceries.
  url: https://en.wikipedia.org/wiki/Coconut_milk

- category: Pantry
  name: Coconut aminos
  description: >-
    A salty-sweet sauce used where soy sauce would be. It is made from coconut sap, so we count it
    as a sweetener. Plain "liquid aminos" are made from soy.
  where: Beside the soy sauce in larger supermarkets and natural food stores.

- category: Pantry
  name: Fish sauce
  description: >-
    Adds savory depth to curries, stir-fries and stews. The best lists only anchovies and salt; many
    others add sugar or wheat protein.
  where: Asian groceries and the international aisle.
  url: https://en.wikipedia.org/wiki/Fish_sauce

- category: Pantry
  name: Apple cider vinegar
  description: >-
    Our everyday acid for dressings and pickles, in place of distilled vinegar, which is usually
    made from corn. Look for 5% acidity, and avoid bottles marked "cider flavored."
  where: The vinegar shelf of any supermarket.
  url: https://en.wikipedia.org/wiki/Apple_cider_vinegar

- category: Pantry
  name: Cream of tartar
  description: >-
    With baking soda, it replaces baking powder, which usually holds cornstarch. Use ½ teaspoon with
    ¼ teaspoon of soda for each teaspoon of powder. The label may say potassium bitartrate.
  where: The spice rack or baking aisle.
  url: https://en.wikipedia.org/wiki/Potassium_bitartrate

- category: Pantry
  name: Cocoa powder and cacao nibs
  description: >-
    Chocolate flavor and crunch without the sugar, milk and soy of chocolate chips. Both should be
    unsweetened. Choose natural cocoa, not Dutch-process, where baking soda does the lifting.
  where: Cocoa is in any baking aisle, and nibs in natural food stores.
  url: https://en.wikipedia.org/wiki/Cocoa_solids

- category: Pantry
  name: Tahini
  description: >-
    Ground sesame for creamy sauces without dairy. A good one pours, and lists only sesame seeds.
    Stir it right to the bottom of the jar.
  where: Middle Eastern groceries and the international aisle.
  url: https://en.wikipedia.org/wiki/Tahini

- category: Pantry
  name: Sunflower seed butter
  description: >-
    The lunchbox stand-in for nut butter. Many jars hold sugar, so look for "unsweetened," and for a
    nut allergy check where it is made. Baking soda turns it a harmless green.
  where: Beside the nut butters.
  url: https://en.wikipedia.org/wiki/Sunflower_butter

- category: Pantry
  name: Dijon mustard
  description: >-
    Holds dressings and mayonnaise together. Look for mustard seed, water, wine or cider vinegar and
    salt. Some jars add sugar or wheat, and yellow mustard usually has paprika.
  where: The condiment aisle.
  url: https://en.wikipedia.org/wiki/Dijon_mustard

- category: Meat & broth
  name: Pastured meat
  description: >-
    Chuck, shank and shoulder are the least costly way to buy it, and the best cuts to braise. On
    beef and lamb, look for "100% grass-fed." Avoid packs with added solution or marinade.
  where: Farmers' markets, butchers, and farms that sell shares for the freezer.

- category: Meat & broth
  name: Bones for broth
  description: >-
    Backs, wings, feet and knuckles make a broth that sets when cold. Choose jointed pieces with a
    little meat on them, and ask for large bones to be sawn.
  where: The butcher's counter or freezer, and Asian or Latin American markets.

- category: Meat & broth
  name: Ready-made broth
  description: >-
    Saves hours on soups and stews. Read the label for sugar, wheat, yeast extract and tomato.
    Nearly all of it holds onion, unless it is marked low-FODMAP.
  where: The freezer case of natural food stores, and the soup aisle.
  url: https://en.wikipedia.org/wiki/Broth

- category: Meat & broth
  name: Bacon without sugar
  description: >-
    For hash, greens and liver, with fat worth saving. "Uncured" says nothing about sugar, and "0 g
    sugar" may be rounded down, so read the ingredients for sugar and dextrose.
  where: Larger supermarkets, natural food stores and butchers who cure their own.
  url: https://en.wikipedia.org/wiki/Bacon

- category: Meat & broth
  name: Liver
  description: >-
    For pâté and quick skillet suppers. Chicken liver is the mildest, then calf's, then beef. It
    should look glossy and smell clean; cook or freeze it within a day or two.
  where: Butchers, farm stands and the supermarket freezer.

- category: Meat & broth
  name: Gelatin
  description: >-
    Sets panna cotta and gummies. Buy unflavored powder, whose label may say whether it is from beef
    or pork. Collagen peptides look alike but will not set.
  where: The baking aisle, or natural food stores for large tubs.
  url: https://en.wikipedia.org/wiki/Gelatin

- category: Supplies
  name: Kitchen scale
  description: >-
    A cup of almond flour weighs far more packed than spooned, so weighing makes baking repeatable.
    Look for 1-gram steps and a tare button, then switch the recipe to Metric.
  where: Kitchen shops, department stores and online.

- category: Supplies
  name: Instant-read thermometer
  description: >-
    The sure way to tell when meat is done. Poultry needs 165°F (74°C), ground meat 160°F (71°C),
    and fish and whole cuts 145°F (63°C), with a 3-minute rest for the cuts. Look for a thin probe.
  where: Kitchen shops and hardware stores.
  url: https://www.fsis.usda.gov/food-safety

- category: Supplies
  name: Spiralizer
  description: >-
    Turns zucchini and daikon into noodles. A crank model with suction feet handles hard roots, and
    a julienne peeler will do for small amounts.
  where: Kitchen shops and online.

- category: Supplies
  name: Wide-mouth jars and weights
  description: >-
    For sauerkraut, kvass and broth. Glass weights hold vegetables under their brine. For the
    freezer, choose straight-sided jars and leave room at the top.
  where: Hardware stores and the canning shelf of supermarkets.
  url: https://nchfp.uga.edu/

- category: Supplies
  name: Parchment paper
  description: >-
    Grain-free doughs are sticky and fragile, so roll them between two sheets and line every pan.
    Check the heat limit on the box. Wax paper cannot take its place in the oven.
  where: Beside the foil in any supermarket.
  url: https://en.wikipedia.org/wiki/Parchment_paper

- category: Supplies
  name: Cast-iron skillet
  description: >-
    Holds the heat that steaks and tortillas need, and goes from stove to oven. A 12-inch (30 cm)
    pan serves four. With celiac disease in the house, keep one that has never cooked wheat.
  where: Hardware stores and kitchen shops.
  url: https://en.wikipedia.org/wiki/Cast-iron_cookware

- category: Supplies
  name: Dutch oven
  description: >-
    One heavy pot for braises, soups and broth. Look for about 6 quarts (5.7 liters), a
    close-fitting lid and an ovenproof knob. Enamel stands up to tomatoes and vinegar.
  where: Kitchen shops and department stores.
  url: https://en.wikipedia.org/wiki/Dutch_oven
