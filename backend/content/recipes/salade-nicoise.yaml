title: Salade Niçoise
author: arrowroot-kitchen
description: Tuna, eggs, olives and anchovies on one big platter, with radishes for crunch. The potatoes are dressed while hot, so they take up the lemon and mustard.
courses: [main]
seasons: [spring, summer]
tags: tuna salad, fish, French, Mediterranean, pescatarian, packed lunch, picnic, summer
prep: 25
cook: 25
serves: 4
sizes: [1, 2, 3, 4, 5, 6, 8]
freezable: false
portable: true
ingredients:
  - 1 lb new potatoes
  - sea salt, to taste
  - 4 large eggs
  - 1 lemon, juiced
  - 2 tsp Dijon mustard
  - 8 anchovy fillets, divided
  - 6 tbsp olive oil
  - 1 head butter lettuce, leaves separated
  - 8 oz tomatoes, ripe, cut into wedges
  - 8 radishes, thinly sliced
  - 10 oz canned tuna, drained
  - ½ cup Kalamata olives, or Niçoise if you can find them
steps:
  - Cover the potatoes with cold water in a saucepan and season it well with salt. Bring to a boil, then simmer until a knife meets no resistance, about 15 minutes.
  - Meanwhile, lower the eggs into a second pan of boiling water and cook for 10 minutes. Cool them in ice water, then peel and quarter.
  - Mash a quarter of the anchovies to a paste in a small bowl. Whisk in the mustard and the juice of the lemon, then the oil in a thin stream.
  - Drain and halve the potatoes, and toss them with a third of the dressing while they are still steaming.
  - Turn the lettuce in a spoonful of dressing and spread it over a platter. Salt the tomatoes lightly and arrange them on top in groups with the potatoes, radishes, eggs and large flakes of tuna.
  - Lay the remaining anchovies over the eggs, scatter with the olives and spoon on the rest of the dressing.
keeping: Keeps 1 day in the fridge if the leaves are left undressed. For a packed lunch, keep it cold and carry the dressing in a jar.
serveWith: nothing
leftBehind: nothing
