title: Cherry Clafoutis
author: arrowroot-kitchen
description: Dark cherries baked in a thin almond batter that puffs at the rim and stays soft in the middle. It is at its best barely warm.
courses: [dessert]
seasons: [spring, summer]
tags: clafouti, baked custard, batter pudding, fruit, baking, French, summer, vegetarian
prep: 25
cook: 40
wait: 20
serves: 6
sizes: [3, 6, 9, 12]
pansForEverySize: true
freezable: false
portable: false
sweetener: body
ingredients:
  - 2 tbsp butter, melted, divided -> 1 ½ tbsp coconut oil, melted, divided -> 1 ½ tbsp avocado oil, divided -> 1 ½ tbsp ghee, melted, divided
  - 1 lb cherries, sweet, pitted
  - 4 large eggs, at room temperature
  - 1 cup coconut milk
  - 5 tbsp honey
  - ½ cup almond flour
  - 3 tbsp arrowroot starch
  - 2 tsp vanilla extract
  - ¼ tsp sea salt
  - ¼ cup sliced almonds
steps:
  - Heat the oven to 350°F and brush a shallow 10-inch round baking dish with half the butter. For another batch size, choose a dish that just holds the fruit in one layer.
  - Blot the cherries on a towel, so their juice does not thin the batter, and spread them in the dish in a single layer.
  - Blend the eggs, coconut milk, honey, almond flour, arrowroot, vanilla, salt and remaining butter for 30 seconds, until smooth.
  - Pour the batter over the cherries right away, before it can settle, and scatter the sliced almonds on top.
  - Bake for 35 to 40 minutes, until puffed and golden. A knife in the center should come out clean, with the temperature there at least 160°F.
  - Cool for 20 minutes, during which it will sink a little, and serve in big spoonfuls from the dish.
keeping: Keeps 3 days in the fridge, and is good cold for breakfast.
