title: Carrot Cake with Cashew Frosting
author: honeycomb-bakehouse
description: The celebration bake. A damp, dark, spiced crumb, threaded with carrot and plump raisins, under a thick swirl of lemon-sharp cashew frosting.
courses: [dessert]
seasons: [spring, autumn]
tags: birthday cake, spice cake, icing, baking, celebration, party, afternoon tea, Easter, vegetarian
prep: 35
cook: 45
wait: 120
serves: 12
sizes: [6, 12, 24]
pansForEverySize: true
serving: 1 slice
freezable: true
portable: false
sweetener:
  coconut crystals: crumb
  maple syrup: texture
makes: [frosting]
ingredients:
  - 1 ½ cups cashews, raw, for blending
  - 3 cups almond flour
  - ½ cup arrowroot starch
  - 2 tsp ground cinnamon
  - 1 tsp ground ginger
  - ¾ tsp baking soda
  - ¾ tsp sea salt, divided
  - 4 large eggs, at room temperature
  - 1 cup coconut crystals
  - 6 tbsp butter, melted -> 5 tbsp olive oil, mild -> 5 tbsp avocado oil -> 5 tbsp coconut oil, melted -> 5 tbsp ghee, melted
  - 4 tbsp lemon juice, divided
  - 10 oz carrots, peeled and finely grated
  - ½ cup raisins
  - ½ cup coconut cream, the thick part only
  - ¼ cup maple syrup
steps:
  - Cover the cashews with boiling water and soak for 45 minutes. Heat the oven to 350°F.
  - Line the base and sides of a 9-inch round pan, at least 2 inches deep, with parchment. Use a 6-inch pan for the smallest batch, or a pair of 9-inch pans for the largest.
  - Whisk together the almond flour, arrowroot, cinnamon, ginger, baking soda and all but a good pinch of the salt.
  - In a large bowl, whisk the eggs and coconut crystals for 2 minutes, until foamy. Whisk in the butter and half the lemon juice, then fold in the dry mixture, carrots and raisins.
  - Scrape into the pan and bake for 40 to 50 minutes, until the center springs back and a toothpick comes out clean. Cover loosely with foil after 30 minutes.
  - While it bakes, drain the cashews and blend them with the coconut cream, maple syrup and the remaining lemon juice and salt until perfectly smooth, scraping down often. The smallest batch needs a small blender jar. Chill for 2 hours, until spreadable.
  - Cool the cake in its pan for 20 minutes, then on a rack until completely cold. Heap the frosting in the center and swirl it out to the edge with the back of a spoon.
keeping: Store covered in the fridge for 5 days. Slices freeze for 2 months, frosting and all.
leftBehind: nothing
