title: Make-Your-Own Pizzas
author: small-forks
description: Everyone gets a ball of dough to pat out and decorate. The bases bake crisp enough to pick up, and a thick, savory tomato layer means that the ~cheese~ is hardly missed.
courses: [main]
seasons: [any]
tags: pizza crust, pizza dough, pizza base, pizza night, flatbread, Italian, cooking with kids, kids, kid-friendly, children, family, party, finger food, meatless, vegan, vegetarian
prep: 30
cook: 24
wait: 45
serves: 4
sizes: [1, 2, 3, 4, 5, 6]
serving: 1 small pizza
freezable: true
portable: true
sweetener: ferment
serveWith: [green-salad, ranch-dressing]
makes: [pizza]
ingredients:
  - 1 cup (240 ml) water, at about 105°F
  - 2 tsp maple syrup
  - 2 tsp instant yeast
  - 1 ½ cups (210 g) cassava flour, spooned and leveled
  - ½ cup arrowroot starch
  - 4 tsp psyllium husk powder
  - 1 tsp sea salt
  - 6 tbsp olive oil, divided
  - 1 cup tomato purée, the pourable kind sold as passata
  - 2 tbsp tomato paste
  - 1 tsp dried oregano
  - ½ tsp garlic powder
  - 1 yellow bell pepper, thinly sliced
  - 4 oz white mushrooms, thinly sliced
  - 4 tbsp Kalamata olives, pitted and sliced
  - 4 tbsp fresh basil, torn
steps:
  - Stir the water, maple syrup and yeast in a big bowl. Leave for 5 minutes and watch for the bubbles.
  - Whisk the cassava flour, arrowroot, psyllium and salt together. Tip them in with two-thirds of the oil and squeeze into a dough as soft as modeling clay, adding a splash of ~water~ if it cracks. Cover and leave somewhere warm for 40 minutes. It will puff but not double.
  - Meanwhile, heat the oven to 425°F, with one or two large baking sheets inside. Each holds two pizzas, so a bigger crowd bakes in turns. Stir together the tomato purée, tomato paste, oregano and garlic powder.
  - Give each person a ball of dough on a square of parchment. Pat it into a thin 8-inch round with a little rim, as a thick one stays gummy, and prick it all over with a fork. No nibbling until it is baked.
  - An adult slides the bases, on their paper, onto the hot sheets. Bake for 12 minutes, until dry and firm, and slide them off again.
  - Spread with the tomato mixture. Toss the bell pepper, mushrooms and olives in the rest of the oil and let everyone arrange their own.
  - Bake for 10 to 12 minutes more, until the rims are crisp. Add the basil for those who like it, and cool a little before cutting.
keeping: Good for 2 days in the fridge; in a lunchbox, add an ice pack. The half-baked bases keep 3 months in the freezer, and can be topped and baked from frozen.
