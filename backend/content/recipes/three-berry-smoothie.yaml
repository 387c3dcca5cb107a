title: Three-Berry Smoothie
author: small-forks
description: A deep purple smoothie, sweet from ripe banana and thin enough for a straw. Frozen fruit chills it without watering it down.
courses: [drink]
seasons: [spring, summer]
tags: like mixed berries, fruit smoothie, milkshake, breakfast smoothie, blender, no cook, kids, kid-friendly, children, toddlers, vegetarian, vegan
prep: 7
cook: 0
serves: 4
sizes: [2, 4, 6]
serving: 1 glass
freezable: true
portable: true
ingredients:
  - ¾ cup coconut milk, well stirred
  - 1 ¼ cups water
  - 2 bananas, very ripe
  - ½ tsp vanilla extract
  - 6 oz frozen strawberries
  - 1 cup frozen blueberries
  - ½ cup frozen raspberries
steps:
  - Pour the coconut milk and water into a blender. Add the bananas and vanilla and blend for 10 seconds, so that the coconut milk does not set into flecks when it gets cold.
  - Add the strawberries, blueberries and raspberries. Start on low, then blend on high for 1 minute, adding a splash more water if it stops moving.
  - Stir to check that no hard lump of fruit is left to catch in a small throat. For children who mind seeds, pour it through a sieve.
  - Serve right away. Half a glass is plenty for a small child.
keeping: Keeps 1 day in the fridge, or a morning in a chilled insulated bottle; shake before drinking. Leftovers freeze in pop molds for 2 months.
