title: Three-Berry Smoothie
author: small-forks
description: Very purple, thin enough for a straw, and certain to leave a mustache. Ripe banana does the sweetening. Let them drop in the berries and, once the lid is on, press the button.
courses: [drink]
seasons: [spring, summer]
tags: like mixed berries, fruit smoothie, milkshake, breakfast smoothie, blender, no cook, kids, kid-friendly, children, toddlers, vegetarian, vegan
prep: 7
cook: 0
serves: 4
sizes: [2, 4, 6]
serving: 1 glass
freezable: false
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
keeping: Good for 1 day in the fridge, or a morning in a chilled insulated bottle; give it a shake first. Made too much? Pour it into pop molds for another day.
leftBehind: nothing
