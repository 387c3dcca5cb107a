title: Cranberry Orange Scones
author: honeycomb-bakehouse
description: Sandy at the edges, tender in the middle, and streaked red where the cranberries burst. Orange zest perfumes the almond crumb. Keep everything cold, and they will hold their corners.
courses: [breakfast]
seasons: [autumn, winter]
tags: baking, pastry, afternoon tea, morning tea, brunch, Christmas, holiday, vegetarian
prep: 25
cook: 24
wait: 30
serves: 8
sizes: [8, 16, 24]
pansForEverySize: true
serving: 1 scone
freezable: true
portable: true
sweetener:
  honey: crumb
  coconut crystals: topping
ingredients:
  - 2 ½ cups almond flour
  - ½ cup arrowroot starch
  - 2 tbsp coconut flour
  - 1 tsp cream of tartar
  - ½ tsp baking soda
  - ½ tsp sea salt
  - 1 orange, zest and a little juice
  - 5 tbsp butter, cold and diced -> 4 tbsp coconut oil, solid -> 4 tbsp palm shortening, cold -> 4 tbsp ghee, chilled until firm
  - 4 oz cranberries, fresh or frozen, halved
  - 1 large egg, cold
  - ¼ cup honey
  - 1 tbsp coconut crystals
steps:
  - Whisk the almond flour, arrowroot, coconut flour, cream of tartar, baking soda and salt in a large bowl. Finely grate in the zest of the orange.
  - Rub in the butter with your fingertips until only small flakes remain, then toss in the cranberries.
  - Beat the egg with the honey and stir it in with a fork. The dough seems dry at first; keep pressing and folding until it holds together.
  - On a lined baking sheet, pat it into a round 1 inch thick, one for every 8 servings. Freeze for 15 minutes while the oven heats to 350°F.
  - Cut a wedge per serving and slide them 2 inches apart. Brush with a little juice from the orange and sprinkle with the coconut crystals.
  - Bake for 20 to 24 minutes, until golden and firm along the cut sides. Cool on the sheet for 15 minutes before lifting them.
keeping: At their peak the morning they are baked. Store in the fridge for 3 days, or freeze unbaked wedges for 2 months and bake from frozen, adding 5 minutes.
