title: Vanilla Ice Cream
author: arrowroot-kitchen
description: Smooth and rich, made from coconut milk with no ~eggs~. A little cooked starch keeps it from turning icy, and it can be made with or without a machine.
courses: [dessert]
seasons: [summer]
tags: coconut ice cream, gelato, frozen dessert, no churn, sundae, a la mode, make ahead, party, kids, vegan, vegetarian
prep: 15
cook: 7
wait: 505
serves: 8
sizes: [4, 8, 12]
serving: 1 large scoop
freezable: true
portable: false
sweetener: texture
makes: [ice cream]
ingredients:
  - 4 tsp tapioca starch
  - 3 cups coconut milk, well stirred
  - 10 tbsp maple syrup
  - ¼ tsp sea salt
  - 4 tsp vanilla extract
steps:
  - If your machine has a bowl to freeze, put it in the freezer the day before.
  - Put the tapioca starch in a saucepan and whisk in the coconut milk, a little at first. Add the maple syrup and salt, bring to a simmer over medium heat and whisk for 1 minute, until it coats a spoon.
  - Take off the heat, add the vanilla and blend with an immersion blender for 30 seconds, so that the fat will not turn grainy. Cool, then cover and chill for 4 hours.
  - Whisk it smooth and churn for 20 to 25 minutes, until it holds soft peaks. The largest batch is too much for most machines at once. With no machine, freeze it solid in ice cube trays instead, then run the cubes in a food processor until creamy.
  - Pack into a cold container, press parchment onto the surface and freeze for 4 hours.
  - Let it stand on the counter for 10 minutes, then scoop. It freezes harder than the bought kind.
keeping: Keeps 1 month in the freezer, and is smoothest in the first week.
