title: Chocolate Layer Cake
author: honeycomb-bakehouse
description: The birthday cake. Two dark, moist layers, mixed with only a whisk, under a fudgy maple frosting that holds its swirls.
courses: [dessert]
seasons: [any]
tags: birthday cake, chocolate fudge cake, devil's food cake, sponge, ganache, icing, baking, celebration, party, kids, vegetarian
prep: 40
cook: 35
wait: 120
serves: 16
sizes: [8, 16, 24]
pansForEverySize: true
serving: 1 slice
freezable: true
portable: false
sweetener:
  coconut crystals: crumb
  maple syrup: texture
makes: [frosting, cake, chocolate]
ingredients:
  - For the cake
  - 1 cup cocoa powder, natural rather than Dutch-process
  - ½ cup water, boiling
  - 6 tbsp avocado oil
  - 1 cup coconut milk, well stirred
  - 2 cups coconut crystals
  - 4 large eggs, at room temperature
  - 1 tbsp apple cider vinegar
  - 2 tsp vanilla extract
  - 3 cups almond flour
  - ¾ cup tapioca starch
  - 4 tbsp coconut flour
  - 1 ½ tsp baking soda
  - ½ tsp sea salt
  - For the frosting
  - ¾ cup coconut milk, well stirred
  - 1 cup maple syrup
  - 8 oz unsweetened chocolate, finely chopped
steps:
  - Heat the oven to 350°F. Line the bases and sides of two 8-inch round pans with parchment. Use two 6-inch pans for the smallest batch, or three 8-inch pans for the largest.
  - In a large bowl, whisk the cocoa, water and oil to a glossy paste. Whisk in the coconut milk for the cake and the coconut crystals, then the eggs, vinegar and vanilla.
  - Whisk the almond flour, tapioca starch, coconut flour, baking soda and salt until free of lumps. Stir them into the large bowl until smooth.
  - Divide between the pans, by weight if you can. Bake for 32 to 38 minutes, until the centers spring back and a toothpick brings out only a moist speck or two. Test 6-inch layers a little sooner.
  - While they bake, heat the coconut milk for the frosting with the maple syrup until steaming. Pour over the unsweetened chocolate, leave for 3 minutes and whisk until smooth. If it looks oily, whisk in a spoonful of ~cold water~.
  - Chill the frosting for 1 to 1 ½ hours, stirring now and then, until it holds a peak. Meanwhile, cool the layers in their pans for 20 minutes, then on a rack until quite cold.
  - Beat the frosting briefly with a spoon. Stack the layers with a third of it between them, and swirl the rest over the top and sides.
keeping: Store it covered in the fridge for 5 days; take it out an hour before serving. Slices keep 3 months in the freezer.
