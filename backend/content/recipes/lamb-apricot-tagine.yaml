title: Lamb and Apricot Tagine
author: slow-hearth
description: Over a low flame and a long afternoon, the onions melt into saffron, ginger and cinnamon until they are the sauce, and the lamb shoulder can be cut with a spoon. Dried apricots swell in it toward the end, and fried almonds go over last of all.
courses: [main]
seasons: [autumn, winter, spring]
tags: lamb stew, casserole, tajine, braised, Moroccan, North African, slow cooked, slow cooker, crockpot, pressure cooker, Instant Pot, one pot, dinner party, make ahead, winter
prep: 25
cook: 150
serves: 6
sizes: [3, 4, 5, 6, 9, 12]
freezable: true
portable: false
ingredients:
  - 3 lb lamb shoulder, boneless, trimmed
  - 2 tsp sea salt
  - 3 tbsp ghee -> 3 tbsp olive oil -> 3 tbsp avocado oil
  - 6 tbsp slivered almonds
  - 3 yellow onions, small, finely chopped
  - 6 cloves garlic, minced
  - 2 tsp ground ginger
  - 2 tsp ground cumin
  - 1 ½ tsp ground cinnamon
  - ¼ tsp saffron, crumbled
  - 2 cups chicken bone broth, unsalted
  - 8 oz dried apricots
  - 1 ½ lemons, small, juiced
  - ¾ bunch cilantro, chopped
steps:
  - Cut the lamb into 2-inch pieces, pat dry and toss with the salt.
  - Warm the ghee in a 5-quart Dutch oven over medium heat. Fry the almonds for about 2 minutes, until golden, and lift them out with a slotted spoon.
  - Raise the heat a little and lightly brown the lamb in the same pot, about 6 minutes a batch. Move it to a bowl.
  - Cook the onions over medium heat for 8 minutes, until soft. Add the garlic, ginger, cumin and cinnamon and stir for 1 minute.
  - Return the lamb with the broth and saffron. Cover and simmer over low heat for 1 ½ hours, turning the pieces now and then, until nearly tender.
  - Skim the surface and add the apricots. Simmer uncovered for about 30 minutes, until they are plump, the lamb cuts with a spoon and the sauce coats it.
  - Add lemon juice by the spoonful until it balances the sweetness. Scatter with the almonds and cilantro.
keeping: The spices settle overnight, and it will keep 4 days in the fridge or 3 months in the freezer. Put the almonds by in a jar of their own.
cooker: Brown the lamb and onions as written, and use half the broth. Give it 7 hours on low in a slow cooker, or 30 minutes on high in a pressure cooker with the pressure left to fall. Then add the apricots and simmer uncovered on the stove. Never give a pressure cooker less liquid than its maker asks.
leftBehind:
  fat from lamb shoulder: 1/4
serveWith: [cilantro-lime-cauliflower-rice, green-salad, rosemary-olive-flatbread]
