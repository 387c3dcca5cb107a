title: Pumpkin Pie
author: honeycomb-bakehouse
description: A burnished maple filling, smooth as satin, in a short, crimped cassava crust. The pumpkin is cooked with its spices before it is baked. Take it out on the wobble, and it will set as it cools.
courses: [dessert]
seasons: [autumn, winter]
tags: pumpkin tart, like pumpkin spice, pastry, pie crust, baking, American, Thanksgiving, Halloween, Christmas, holiday, make ahead, autumn, fall, vegetarian
prep: 35
cook: 80
wait: 260
serves: 8
sizes: [8, 16, 24]
pansForEverySize: true
serving: 1 slice
freezable: false
portable: false
sweetener: body
ingredients:
  - 1 ¼ cups cassava flour
  - ¾ tsp sea salt, divided
  - 8 tbsp butter, cold and diced -> 7 tbsp palm shortening, cold -> 7 tbsp lard, cold and diced -> 7 tbsp ghee, chilled until firm
  - 1 large egg, beaten, for the crust
  - 5 tbsp water, very cold
  - 15 oz pumpkin purée
  - 1 ½ tsp ground cinnamon
  - 1 tsp ground ginger
  - ¼ tsp ground nutmeg
  - ¾ cup coconut milk
  - 10 tbsp maple syrup
  - 3 large eggs, for the filling
steps:
  - Mix the cassava flour with half the salt and rub in the butter to coarse crumbs. Stir in the egg for the crust, then the water by the spoonful, stopping as soon as the dough is as pliable as clay. You may not need it all.
  - Roll it between sheets of parchment into a 13-inch round, one for every 8 servings. Peel off the top sheet, flip the dough into a 9-inch pie plate and peel off the other.
  - Press any tears closed, then trim and crimp the edge, saving the scraps. Chill for 20 minutes while the oven heats to 375°F.
  - Line the crust with parchment and pie weights and bake for 18 minutes. Uncover, smear the scraps into any cracks and bake for about 8 minutes more, until the base looks dry. Lower the oven to 325°F.
  - Meanwhile, stir the pumpkin purée, cinnamon, ginger, nutmeg and remaining salt in a saucepan over medium heat for 5 minutes, until darker and glossy.
  - Off the heat, whisk in the coconut milk and maple syrup, then the eggs for the filling. Pour into the warm crust.
  - Bake for 45 to 55 minutes, until the rim is set and the center still wobbles a little and reads 175°F.
  - Cool on a rack for 2 hours, then chill for 2 hours before slicing.
keeping: Store loosely covered in the fridge for 4 days. A tight cover makes the top weep.
