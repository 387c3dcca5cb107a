title: Almond Sandwich Bread
author: honeycomb-bakehouse
description: A soft, fine-textured loaf that slices thinly and bends before it breaks. There is no kneading or rising, as the lift comes from well-beaten eggs.
courses: [side, breakfast]
seasons: [any]
tags: loaf, sliced bread, white bread, toast, sandwiches, quick bread, paleo bread, baking, basics, lunchbox, vegetarian
prep: 18
cook: 50
wait: 120
serves: 12
sizes: [6, 12, 24]
pansForEverySize: true
serving: 1 thick slice or 2 thin ones
freezable: true
portable: true
makes: [sandwich, bread]
ingredients:
  - 2 cups almond flour
  - 1 cup arrowroot starch
  - ½ cup ground flaxseed, golden for a pale crumb
  - 1 tbsp psyllium husk powder
  - 1 tsp baking soda
  - ¾ tsp sea salt
  - 6 large eggs, at room temperature
  - 6 tbsp water
  - 4 tbsp olive oil, a mild one
  - 2 tbsp apple cider vinegar
steps:
  - Heat the oven to 350°F. Line an 8x4-inch loaf pan with parchment; a wider one gives a squat loaf. Use two mini loaf pans for the smallest batch, or two full-size pans for the largest.
  - Whisk the almond flour, arrowroot, flaxseed, psyllium, baking soda and salt, rubbing out every lump.
  - In a large bowl, beat the eggs with an electric mixer on high for 3 minutes, until pale and doubled. On low, beat in the water, oil and vinegar.
  - Fold in the dry mixture just until smooth. The batter stiffens quickly, so scrape it into the pan at once, level it and draw a wet knife down the middle.
  - Bake for 45 to 55 minutes, until the top is firm and the center reads 200°F. Lay foil over it once it is deep gold. Mini loaves take about two-thirds as long.
  - Lift the loaf onto a rack and cool for 2 hours before slicing with a serrated knife. Cut warm, it will be gummy.
keeping: Store it well wrapped, for 2 days on the counter or 1 week in the fridge. Freeze it sliced for 3 months, and put slices in the toaster still frozen.
