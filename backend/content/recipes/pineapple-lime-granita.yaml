title: Pineapple and Lime Granita
author: gentle-plate
description: A dessert that almost any table can share. It is only ripe pineapple, lime and a little ginger, frozen into crystals that melt on the tongue, and a fork does the work of a churn.
courses: [dessert]
seasons: [spring, summer]
tags: sorbet, shaved ice, Italian ice, slushie, frozen dessert, tropical fruit, no cook, summer, vegetarian, vegan
prep: 22
cook: 0
wait: 210
serves: 6
sizes: [3, 6, 9, 12]
freezable: true
portable: false
ingredients:
  - 1 ½ lb pineapple, very ripe, weighed after peeling and coring
  - 1 lime, zest and juice
  - ½ oz fresh ginger, peeled and sliced
  - ¼ cup water, cold
  - ⅛ tsp sea salt
  - 2 sprigs fresh mint, small leaves picked
steps:
  - Put a 9x13-inch metal pan in the freezer. Cut the pineapple into chunks and taste one; it is the only sweetness here, so it should be very sweet.
  - Blend the pineapple, ginger, water, salt and half the lime juice for a full minute, until smooth.
  - Press through a coarse sieve and stir in the lime zest. Add the remaining juice only if the mixture needs sharpening, since it will taste less sweet frozen.
  - Pour into the cold pan and freeze for 45 minutes, until icy at the edges. Scrape the frozen parts into the middle with a fork.
  - Keep freezing, raking every 30 to 40 minutes, until it is all dry, fluffy crystals, about 2 ¾ hours more.
  - Spoon into chilled glasses without packing it down, and top with the mint.
keeping: You can keep it for 2 weeks in the freezer, tightly covered. If it hardens, no harm is done. Leave it out for 10 minutes and rake it again.
leftBehind:
  pineapple: 10%
