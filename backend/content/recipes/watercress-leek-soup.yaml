title: Watercress and Leek Soup
author: arrowroot-kitchen
description: Sweet leeks and a little potato give this soup its body. The watercress cooks for only a minute, so it stays peppery and vivid green.
courses: [soup]
seasons: [spring]
tags: green soup, vegetable soup, British, starter, light lunch, spring
prep: 18
cook: 24
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: false
ingredients:
  - 3 tbsp butter -> 3 tbsp olive oil -> 3 tbsp avocado oil -> 2 ½ tbsp ghee
  - 2 large leeks, white and pale green parts, sliced and rinsed
  - 1 ¼ tsp sea salt
  - 8 oz russet potatoes, peeled and sliced ⅛ inch thick
  - 4 cups chicken bone broth, unsalted
  - 8 oz watercress, a few sprigs saved, the rest roughly chopped with its stems
  - 2 tsp lemon juice
  - black pepper, to taste
steps:
  - "{Melt|liquid=Warm} the butter in a 4-quart pot over medium heat. Add the leeks and salt, cover and cook until soft but not browned, about 5 minutes."
  - Add the potatoes and broth and bring to a boil over high heat. Cover and simmer until the slices fall apart, about 8 minutes.
  - Push the chopped watercress into the pot and cook for just 1 minute.
  - Blend the soup right away until very smooth, filling the blender no more than halfway and venting the lid.
  - Stir in the lemon juice only as you serve, since it dulls the color on standing. Top with pepper and the saved sprigs.
keeping: Keeps 2 days in the fridge, or 2 months in the freezer. Whisk as it reheats, and do not let it boil.
