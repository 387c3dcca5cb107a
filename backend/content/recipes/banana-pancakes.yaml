title: Egg-Free Banana Pancakes
author: small-forks
description: Little golden pancakes with crisp edges and a soft, slightly chewy middle. The banana is all the sweetness they need. Keep them small and the heat low, and they cook right through.
courses: [breakfast]
seasons: [any]
tags: eggless pancakes, hotcakes, pikelets, silver dollar pancakes, brunch, weekend, finger food, kids, kid-friendly, children, toddlers, family, vegan, vegetarian
prep: 12
cook: 18
wait: 5
serves: 4
sizes: [2, 4, 6, 8]
serving: about 4 small pancakes
freezable: true
portable: true
ingredients:
  - 3 bananas, ripe and spotty, divided
  - 1 cup coconut milk, well stirred
  - 2 tbsp ground flaxseed
  - 1 tsp vanilla extract
  - 1 cup cassava flour, spooned and leveled
  - 2 tbsp coconut flour
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ½ tsp ground cinnamon
  - ¼ tsp sea salt
  - 2 tbsp avocado oil
steps:
  - Let a helper mash two-thirds of the bananas in a big bowl until runny. Whisk in the coconut milk, flaxseed and vanilla and leave for 5 minutes.
  - Mix the cassava flour, coconut flour, cream of tartar, baking soda, cinnamon and salt, then stir them in. The batter should plop from a spoon; if it clings, add a splash of water.
  - Heat a large griddle, or two nonstick skillets, over medium-low heat. Brush with the oil before each batch.
  - Spoon in the batter and spread it into 3-inch rounds, only ¼ inch thick. Cook for 4 minutes, until the tops look dry, then flip and cook for 3 to 4 minutes more.
  - Let them sit on a rack for 2 minutes, which sets the middles. Slice the remaining bananas over the top.
keeping: Good for 2 days in the fridge, or 2 months in the freezer with parchment between them. The toaster makes them crisp again.
