title: Banana Walnut Loaf
author: honeycomb-bakehouse
description: A bronzed, split top; a close, tender crumb; walnuts in every slice. The bananas supply most of the sweetness, and they are ready when their skins are more brown than yellow.
courses: [breakfast, snack]
seasons: [any]
tags: banana bread, banana cake, banana nut bread, baking, afternoon tea, morning tea, brunch, make ahead, vegetarian
prep: 20
cook: 60
wait: 90
serves: 10
sizes: [10, 20, 30]
pansForEverySize: true
serving: 1 thick slice
freezable: true
portable: true
sweetener: crumb
ingredients:
  - 2 ½ cups almond flour
  - ½ cup tapioca starch
  - 2 tbsp coconut flour
  - 1 tsp ground cinnamon
  - ¾ tsp baking soda
  - ½ tsp sea salt
  - 1 ¼ lb bananas, very ripe, weighed in their skins
  - 3 large eggs, at room temperature
  - 4 tbsp butter, melted -> 3 tbsp coconut oil, melted -> 3 tbsp avocado oil -> 3 tbsp olive oil, mild -> 3 tbsp ghee, melted
  - 3 tbsp maple syrup
  - 1 tbsp apple cider vinegar
  - ¾ cup walnuts, chopped
steps:
  - Heat the oven to 350°F. Line an 8½x4½-inch loaf pan with parchment, one for every 10 servings.
  - Whisk the almond flour, tapioca starch, coconut flour, cinnamon, baking soda and salt until free of lumps.
  - Peel the bananas and mash them almost smooth in a large bowl. Whisk in the eggs, butter, maple syrup and vinegar.
  - Stir in the dry mixture and most of the walnuts. Scrape into the pan right away and scatter the remaining walnuts on top.
  - Bake for 55 to 65 minutes, covering loosely with foil after 35 minutes. It is done when the crack on top looks dry and a skewer comes out clean, about 205°F in the center.
  - Cool in the pan for 15 minutes, then on a rack for at least 75 minutes. The crumb is still setting, so keep the knife away until it is cold.
keeping: Store well wrapped, for 2 days on the counter or 6 in the fridge. Slice before freezing, for up to 3 months.
