title: Double-Crust Apple Pie
author: honeycomb-bakehouse
description: Maple and cinnamon apples packed between two short, tender crusts, with no ~egg, nuts or coconut~. The fruit is cooked first, so it cannot sink and leave the lid to crack.
courses: [dessert]
seasons: [autumn, winter]
tags: fruit pie, apple tart, pastry, shortcrust, pie crust, baking, American, Thanksgiving, holiday, Sunday lunch, fall, comfort food, vegetarian
prep: 55
cook: 65
wait: 220
serves: 10
sizes: [5, 10, 20]
pansForEverySize: true
serving: 1 slice
freezable: true
portable: false
sweetener: body
makes: [crust, pie]
ingredients:
  - For the filling
  - 3 lb apples, firm and tart-sweet, peeled, cored and sliced ¼ inch thick
  - ½ cup maple syrup
  - 1 ½ tsp ground cinnamon
  - 2 tbsp tapioca starch
  - 2 tbsp lemon juice
  - For the crust
  - 2 cups cassava flour, spooned and leveled
  - ½ cup tapioca starch
  - 1 tbsp psyllium husk powder
  - ¾ tsp sea salt
  - 1 cup butter, cold and diced -> 1 cup palm shortening, cold -> 14 tbsp ghee, chilled until firm
  - ¾ cup water, very cold
steps:
  - Cook the apples, maple syrup and cinnamon in a wide, covered pot over medium heat for 10 minutes, stirring now and then, until the slices bend. Mix the tapioca starch for the filling with the lemon juice, stir it in until the juices thicken, and spread on a tray to cool for 40 minutes.
  - Meanwhile, whisk the cassava flour, the tapioca starch for the crust, the psyllium and the salt. Rub in the butter until the largest pieces are pea-sized.
  - Stir in the water by the spoonful and knead briefly, stopping as soon as it is as pliable as clay. {You may have a little left|Expect to need it all}. Shape two disks for each pie, one a little larger, wrap them and chill for 20 minutes. Any colder, and they crack when rolled.
  - Heat the oven to 400°F, with a rimmed baking sheet on a low rack. Take a 9-inch pie plate, a 7-inch one for the smallest batch or two 9-inch plates for the largest.
  - Roll the larger disk between sheets of parchment until 3 inches wider than the plate. Peel off the top sheet, flip the dough in, peel off the other and press any tears closed. Pack in the apples and level them.
  - Roll the second disk and flip it on top in the same way. Trim, pinch the edges together and cut five slits.
  - Bake on the hot sheet for 20 minutes. Lower the oven to 375°F and bake for 30 to 35 minutes more, until the juices bubble at the slits. The crust turns only pale gold.
  - Cool on a rack for 3 hours, so that the filling sets enough to slice.
keeping: Store for 1 day on the counter, 4 days in the fridge or 3 months in the freezer. Warm slices in a moderate oven.
