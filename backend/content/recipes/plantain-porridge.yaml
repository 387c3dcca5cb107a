title: Green Plantain Porridge
author: gentle-plate
description: A Jamaican breakfast, smooth and warm with cinnamon and nutmeg. Choose plantains that are fully green, as they are the starchiest and the gentlest on the stomach.
courses: [breakfast]
seasons: [any]
tags: like oatmeal, hot cereal, Jamaican, Caribbean, eggless breakfast, warming, comfort food, kids, vegan, vegetarian
prep: 9
cook: 17
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
freezable: false
portable: false
sweetener: taste
ingredients:
  - 2 green plantains
  - 3 cups water
  - ½ tsp ground cinnamon
  - ⅛ tsp ground nutmeg
  - ⅛ tsp sea salt
  - ½ cup coconut milk
  - 2 tbsp maple syrup
  - 1 tsp vanilla extract
  - 6 oz strawberries, hulled and sliced
steps:
  - Cut the ends off the plantains, slit the skin along its ridges and pry it away with your thumb. Slice the flesh into a blender.
  - Add the water and blend until completely smooth.
  - Pour into a saucepan with the cinnamon, nutmeg and salt. Whisk over medium heat for 5 minutes, without leaving it, until it thickens and bubbles.
  - Stir in the coconut milk. Cook over low heat with the lid ajar for 12 minutes, stirring often, until no chalky taste is left. Thin it with a splash of ~hot water~ if you like.
  - Stir in the maple syrup and vanilla, and top each bowl with the strawberries.
keeping: You can keep it for 3 days in the fridge, where it sets firm. Whisk it with hot water as you reheat it.
