title: Lemongrass Chicken Soup with Daikon Noodles
author: gentle-plate
description: A clear, fragrant bowl for a day when you need looking after. Charred ginger, lemongrass and star anise stand in for the usual ~onion~, and long strands of daikon turn silky in the heat.
courses: [soup]
seasons: [winter, spring]
tags: chicken noodle soup, pho, broth, Vietnamese, Asian, one pot, lunch, comfort food, sick day
prep: 20
cook: 80
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
ingredients:
  - 2 lb bone-in chicken thighs, skin on
  - 2 oz fresh ginger, thickly sliced lengthwise
  - 2 star anise
  - 4 stalks lemongrass, halved and smashed
  - 8 cups water
  - ½ tsp sea salt
  - 10 oz daikon, peeled
  - 8 oz carrots, peeled
  - 1 ½ tbsp fish sauce
  - 2 limes
  - ½ cup scallion greens, thinly sliced
  - ½ bunch cilantro, leaves picked
steps:
  - Lay the ginger in a dry, heavy 5-quart pot over medium heat and leave it for about 3 minutes a side, until dark in spots. Add the star anise for the last minute.
  - Add the chicken, lemongrass, water and salt. Bring to a simmer, skim well and cook gently, partly covered, for 25 minutes, until the chicken is tender and at least 165°F.
  - Lift out the chicken and pull the meat into shreds with two forks. Return the skin and bones to the pot and simmer for 25 minutes more.
  - Meanwhile, cut the daikon and carrots into long strands with a spiralizer or julienne peeler.
  - Strain the soup and return it to the pot. Simmer the daikon and carrots in it for 3 to 4 minutes, until they bend but keep a little bite, then add the chicken to heat through.
  - Off the heat, add the juice of half the limes, then the fish sauce a little at a time, stopping when it tastes right to you. Ladle into bowls, top with the scallion greens and cilantro, and serve with the remaining lime in wedges.
keeping: You can keep it for 3 days in the fridge. The strained soup and chicken freeze for 3 months, and fresh vegetables can go in as you reheat it. If you take it with you, pour it piping hot into a warmed flask.
leftBehind:
  fresh ginger: all
  star anise: all
  lemongrass: all
  fat from bone-in chicken thighs: half
