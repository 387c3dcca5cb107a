title: Ham and Egg Cups
author: small-forks
description: Breakfast in a frilly cup that you can eat, no fork needed. Small fingers are just right for tucking the ham into the pan, and the bell pepper looks like confetti.
courses: [breakfast]
seasons: [any]
tags: egg muffins, egg bites, mini frittatas, mini quiches, baked eggs, kids, kid-friendly, children, toddlers, lunchbox, school, brunch, meal prep, make ahead
prep: 14
cook: 20
wait: 3
serves: 4
sizes: [2, 4, 6, 8]
pansForEverySize: true
serving: 2 egg cups
freezable: true
portable: true
ingredients:
  - 2 tsp olive oil
  - 8 slices ham, thin and without holes
  - 6 large eggs
  - 2 tbsp water
  - 1 tbsp chives, finely snipped
  - 1 red bell pepper, small, very finely diced
steps:
  - Heat the oven to 375°F. In a standard muffin pan, or two for the largest batch, brush 2 wells per serving with the oil, right up to the rim.
  - Let a child press a slice of ham into each well, pleating it to fit, and share the bell pepper among them.
  - Beat the eggs, water and chives in a pitcher until no streaks remain. Pour into the ham cases, stopping ¼ inch below the top of the pan. The ham seasons them enough.
  - Bake for 17 to 20 minutes, until puffed, firm in the center and 160°F.
  - Cool for 3 minutes, then ease them out with a spoon. For children under four, trim off any hard, crisp edges of ~ham~ and cut the rest into ½-inch pieces.
keeping: Good for 3 days in the fridge, or 1 month in the freezer; thaw overnight in the fridge and blot dry. Off to school? Tuck in an ice pack.
