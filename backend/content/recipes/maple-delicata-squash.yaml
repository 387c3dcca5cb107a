title: Maple-Roasted Delicata Squash with Pomegranate
author: arrowroot-kitchen
description: Scalloped half-moons that need no peeling, glazed late so the maple turns sticky without scorching. Cold, tart pomegranate goes over at the table.
courses: [side]
seasons: [autumn, winter]
tags: like roast pumpkin, winter squash, roasted vegetables, glazed, sheet pan, Thanksgiving, Christmas, holiday, autumn, fall, vegetarian
prep: 15
cook: 30
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: true
sweetener: glaze
ingredients:
  - 2 lb delicata squash
  - 2 tbsp ghee, melted -> 2 tbsp olive oil -> 2 tbsp avocado oil -> 2 tbsp coconut oil, melted -> 2 tbsp butter, melted
  - ¾ tsp sea salt
  - 2 tbsp maple syrup
  - 2 tsp apple cider vinegar
  - ½ tsp ground coriander
  - ½ cup pomegranate seeds
  - 2 tbsp fresh mint, torn
steps:
  - Heat the oven to 425°F. Trim the squash, halve it lengthwise, scrape it clean and slice it into ½-inch half-moons, skin and all.
  - Toss the squash with the ghee and salt and lay it flat on a lined 13x18-inch sheet pan, with space between the slices. Roast on the lowest rack until browned underneath, about 20 minutes.
  - Stir together the maple syrup, vinegar and coriander. Turn the slices and brush them with all of the glaze.
  - Roast on the middle rack until glossy and tender right through the skin, 8 to 10 minutes.
  - Move the squash to a platter before the glaze sets, and scatter with the pomegranate seeds and mint. Serve hot or at room temperature.
keeping: Keeps 3 days in the fridge and is good cold.
