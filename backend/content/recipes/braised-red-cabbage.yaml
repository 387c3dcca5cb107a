title: Braised Red Cabbage with Apple
author: slow-hearth
description: An hour and more at the back of the stove turns a hard red cabbage glossy and soft, in the old German way. The apples melt away altogether, leaving only their sweetness and a breath of clove.
courses: [side]
seasons: [autumn, winter]
tags: Rotkohl, sweet and sour cabbage, spiced, vegetables, German, slow cooked, slow cooker, crockpot, Christmas, holiday, make ahead, winter, vegetarian
prep: 20
cook: 85
serves: 6
sizes: [3, 4, 5, 6, 9, 12]
freezable: true
portable: false
sweetener: taste
ingredients:
  - 2 lb red cabbage
  - 3 tbsp butter, divided -> 2 ½ tbsp olive oil, divided -> 2 ½ tbsp duck fat, divided -> 2 ½ tbsp ghee, divided
  - 6 oz red onion, thinly sliced
  - 3 apples, small and tart, peeled and chopped
  - 4 tbsp apple cider vinegar, divided
  - 2 tbsp maple syrup
  - ¾ cup water
  - 1 ½ tsp sea salt
  - ⅛ tsp ground cloves
  - 2 bay leaves
steps:
  - Quarter and core the cabbage and slice it ¼ inch thick.
  - "{Melt|liquid=Warm} two-thirds of the butter in a 5-quart Dutch oven over medium heat. When it {foams|shimmers}, add the onion and cook for 6 minutes, until soft."
  - Add the cabbage and three-quarters of the vinegar, which keeps it from turning blue. Toss for 5 minutes, until it starts to wilt.
  - Stir in the apples, maple syrup, water, salt, ground cloves and bay leaves. Cover and cook over low heat for 1 hour, stirring every 20 minutes and adding a splash of water if the pot is dry.
  - When the cabbage is fully tender, uncover and cook over medium heat for 5 to 10 minutes, until the juices cling to it.
  - Remove the bay leaves, stir in the remaining butter and sharpen to taste with the last of the vinegar.
keeping: It only gains by being warmed again, and will keep 4 days in the fridge or 3 months in the freezer.
cooker: Once the cabbage has wilted, it can go into a slow cooker with half the water for 5 to 6 hours on low. Boil down the juices on the stove before you finish it.
