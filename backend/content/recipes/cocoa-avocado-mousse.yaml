title: Cocoa Avocado Mousse
author: arrowroot-kitchen
description: Dark, satiny and thick enough to eat as soon as it is made. Stirring the cocoa into hot coconut milk rounds out its flavor and hides the avocado.
courses: [dessert]
seasons: [any]
tags: chocolate mousse, chocolate pudding, chocolate pots, no bake, sweet treat, Valentine's Day, easy, vegetarian, vegan
prep: 15
cook: 2
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: false
portable: false
sweetener: texture
ingredients:
  - ½ cup coconut milk
  - ½ cup cocoa powder
  - 6 tbsp maple syrup, cold
  - 2 tsp vanilla extract
  - ⅛ tsp sea salt
  - 2 avocados, ripe, cold from the fridge
  - 4 oz raspberries
  - 1 tbsp cacao nibs
steps:
  - Warm the coconut milk in a small saucepan over medium heat until it steams, about 2 minutes. Off the heat, whisk in the cocoa powder to make a smooth paste.
  - Whisk in the maple syrup, vanilla and salt, which will cool it down.
  - Scoop the avocados into a food processor, leaving out any brown or stringy parts, and process to a purée.
  - Add the cocoa mixture and process for 2 full minutes, scraping down twice, until glossy with no green flecks.
  - Spoon into small glasses and top with the raspberries and cacao nibs. Serve now, or chill for a firmer set.
keeping: Keeps 2 days in the fridge, tightly covered and without its toppings.
