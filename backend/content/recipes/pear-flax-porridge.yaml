title: Coconut and Flax Porridge with Pear
author: arrowroot-kitchen
description: A warm, creamy bowl of toasted coconut and cardamom. All its sweetness comes from ripe pear, some grated in and some browned for the top.
courses: [breakfast]
seasons: [autumn, winter]
tags: oatmeal, noatmeal, oats, hot cereal, warm breakfast, winter, vegetarian
prep: 8
cook: 11
serves: 2
sizes: [1, 2, 3, 4, 6]
freezable: false
portable: false
ingredients:
  - 2 small pears, ripe
  - 1 tbsp butter -> 2 tsp coconut oil -> 2 tsp avocado oil -> 2 tsp ghee
  - ½ cup shredded coconut, fine
  - ½ cup coconut milk
  - ¾ cup water
  - ¼ tsp ground cardamom
  - ⅛ tsp sea salt
  - ¼ cup ground flaxseed
  - 2 tbsp coconut flour
steps:
  - Halve and core the pears. Coarsely grate half of the fruit and cut the rest into thin wedges.
  - Heat the butter in a wide saucepan over medium heat until it {foams|shimmers}. Fry the pear wedges for 2 minutes a side, until golden at the edges, and lift them out.
  - Add the shredded coconut to the pan and stir for about 1 minute, until it begins to color.
  - Add the coconut milk, water, grated pear, cardamom and salt and bring to a simmer.
  - Whisk in the flaxseed and coconut flour and stir over low heat for 1 to 2 minutes, just until thick. Longer cooking turns it gluey.
  - Loosen with a splash of water if you like it softer, then spoon into bowls and top with the warm pear wedges.
keeping: Keeps 2 days in the fridge. It sets firm, so reheat it gently with a little water.
