title: Chicken, Spinach and Orange Salad
author: gentle-plate
description: A light supper that still fills you up. Warm, coriander-crusted chicken rests on spinach, orange and radishes, and chives take the place of ~raw onion~.
courses: [main]
seasons: [winter, spring]
tags: warm salad, citrus, light lunch, packed lunch, healthy, weeknight, midweek
prep: 22
cook: 12
wait: 3
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 ¼ lb chicken breasts, boneless and skinless
  - 2 tsp ground coriander
  - 1 tsp sea salt, divided
  - ½ tsp black pepper
  - 3 oranges
  - ¼ cup pumpkin seeds
  - 4 tbsp olive oil, divided
  - 2 tbsp apple cider vinegar
  - 5 oz baby spinach
  - 4 oz radishes, thinly sliced
  - ½ bunch chives, snipped
steps:
  - Slice the chicken horizontally into cutlets ½ inch thick. Season with the coriander, pepper and most of the salt.
  - Cut the peel and pith from the oranges. Working over a bowl, cut out the segments and set them aside, then squeeze the membranes for their juice.
  - Toast the pumpkin seeds in a dry 12-inch skillet over medium heat until they pop, about 3 minutes, and tip them out.
  - Add a quarter of the oil and raise the heat to medium-high. Cook the chicken for 3 to 4 minutes a side, until golden and 165°F. Rest it on a board for 3 minutes.
  - Off the heat, pour the orange juice and vinegar into the skillet and scrape up the browned bits. Whisk in the remaining oil and salt.
  - Toss the spinach, radishes and chives with half the warm dressing. Top with the sliced chicken, orange segments and pumpkin seeds, and spoon on the rest.
keeping: You can keep it for 2 days in the fridge. Let the chicken cool first, and give the dressing its own jar. If you take it with you, add an ice pack.
serveWith: nothing
