title: Lemon and Oregano Chicken Skewers
author: gentle-plate
description: Charred, lemony chicken in the souvlaki style, over cucumber and olives. If you miss ~garlic~, this is one to try, since the infused oil carries its flavor and leaves its FODMAPs behind.
courses: [main]
seasons: [spring, summer]
tags: souvlaki, kebabs, kabobs, grilled chicken, marinated, Greek, Mediterranean, barbecue, BBQ, cookout, summer
prep: 25
cook: 12
wait: 60
serves: 4
sizes: [2, 3, 4, 5, 6, 8]
serving: 2 skewers
freezable: true
portable: true
ingredients:
  - 1 ½ lb boneless chicken thighs, skinless
  - 2 lemons, zest and juice
  - 6 tbsp garlic-infused olive oil
  - 1 tbsp dried oregano
  - 1 tsp ground coriander
  - 1 ¼ tsp sea salt
  - ½ tsp black pepper
  - 1 English cucumber, thickly sliced
  - ½ cup Kalamata olives, pitted
steps:
  - Whisk the lemon zest and juice with the oil, oregano and salt. Set a third of this dressing aside in a clean cup for serving.
  - Cut the chicken into 1 ½-inch pieces and toss with the rest of the dressing, the coriander and pepper. Cover and refrigerate for 1 to 4 hours. If your skewers are wooden, soak them meanwhile.
  - Heat a grill or grill pan to medium-high. Thread the chicken onto 2 skewers per serving, folding thin pieces double, and discard the marinade.
  - Grill the chicken for 10 to 12 minutes, turning every 3 minutes, until charred at the edges and 165°F in the thickest piece.
  - Spread the cucumber and olives on a platter and lay the skewers on top. Spoon the reserved dressing over them while they are hot.
keeping: You can keep the cooked chicken, off its skewers, for 4 days in the fridge or 2 months in the freezer. It is good cold, with freshly cut cucumber. If you take it with you, add an ice pack.
leftBehind:
  garlic-infused olive oil: 40%
  lemon: 40%
  sea salt: 1/4
serveWith: [green-salad, rosemary-olive-flatbread, ratatouille]
