title: Plain Chicken Soup
author: gentle-plate
description: The clear, golden soup for a cold day or a tender stomach. Chicken legs flavor the water as they cook, so there is no carton to buy and no label to read.
courses: [soup]
seasons: [autumn, winter]
tags: chicken and vegetable soup, like chicken noodle soup, classic, sick day, comfort food, one pot, slow cooker, pressure cooker, Instant Pot, batch cooking, family, kids
prep: 20
cook: 90
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
freezable: true
portable: true
cooker: Put in the chicken, salt, leek greens, thyme and bay leaf with three-quarters of the water. Slow-cook on low for 6 hours, or pressure-cook on high for 20 minutes with a natural release. Then strain, and finish on the stove.
leftBehind:
  fat from whole chicken legs: 2/3
  leek greens: all
ingredients:
  - 2 lb whole chicken legs
  - 8 cups water
  - 1 ¼ tsp sea salt
  - 4 oz leek greens, rinsed and roughly chopped
  - 4 sprigs fresh thyme
  - 1 bay leaf
  - 12 oz carrots, peeled and sliced into coins
  - 8 oz parsnips, peeled and diced
  - 2 tbsp parsley, chopped
  - 2 tsp lemon juice
  - ¼ tsp black pepper
steps:
  - Put the chicken, water and salt in a large pot. Bring slowly to a simmer and skim off the foam.
  - Add the leek greens, thyme and bay leaf. Cook with the lid ajar for 50 minutes, at the gentlest bubble, until the meat is well past 165°F and loose on the bone.
  - Lift the chicken onto a plate. Strain the liquid, return it to the pot and spoon off most of the fat.
  - Add the carrots and parsnips and simmer for 12 to 15 minutes, until soft. Meanwhile, shred the meat, leaving out the skin and feeling for small bones.
  - Warm the meat in the soup for 2 minutes, then stir in the parsley, lemon juice and pepper.
keeping: You can keep it for 3 days in the fridge or 3 months in the freezer. Carry it piping hot in a warmed flask.
