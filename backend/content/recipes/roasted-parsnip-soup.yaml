title: Roasted Parsnip Soup
author: gentle-plate
description: Parsnips roasted until their edges brown, then blended to velvet with thyme and nutmeg. A few are kept back to go on top.
courses: [soup]
seasons: [autumn, winter]
tags: creamy soup, root vegetable soup, blended, starter, appetizer, lunch, Christmas, Thanksgiving, make ahead, batch cooking
prep: 15
cook: 48
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 1 ½ lb parsnips, peeled and cut into ½-inch coins
  - 4 tbsp olive oil, divided
  - 1 tsp sea salt
  - 4 cups onion-free chicken broth
  - 1 cup water
  - 2 tsp fresh thyme, leaves only
  - ¼ tsp ground nutmeg
  - 4 tsp lemon juice
  - ¼ tsp black pepper
steps:
  - Heat the oven to 400°F. Toss the parsnips with half the oil and the salt on a rimmed baking sheet.
  - Roast for 25 to 30 minutes, turning once, until golden at the edges. Stop short of dark brown, which tastes bitter.
  - Set aside a few small coins for each bowl. Put the others in a pot with the broth, water, thyme and nutmeg, and simmer, covered, for 10 minutes.
  - Off the heat, add the remaining oil and blend with an immersion blender until smooth. Thin it with ~hot water~ if you like, and stir in the lemon juice.
  - Ladle into bowls and finish with the saved coins and the pepper.
keeping: You can keep it for 4 days in the fridge or 3 months in the freezer. It thickens as it stands. Carry it piping hot in a warmed flask.
