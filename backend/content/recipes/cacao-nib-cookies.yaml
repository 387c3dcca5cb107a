title: Chewy Cacao Nib Cookies
author: honeycomb-bakehouse
description: Crisp at the rim, chewy at the heart, and freckled with bitter cacao nibs. Coconut crystals give the dough its dark, ~toffee~ sweetness. Pull them while they still look a minute short.
courses: [dessert, snack]
seasons: [any]
tags: chocolate chip cookies, choc chip biscuits, baking, sweet treat, bake sale, kids, kid-friendly, vegetarian
prep: 20
cook: 24
wait: 55
serves: 10
sizes: [10, 20, 30]
pansForEverySize: true
serving: 2 cookies
freezable: true
portable: true
sweetener: crumb
ingredients:
  - 6 tbsp butter, melted and cooled -> 5 tbsp coconut oil, melted and cooled -> 5 tbsp palm shortening, melted and cooled -> 5 tbsp ghee, melted and cooled
  - ¾ cup coconut crystals
  - 1 large egg, at room temperature
  - 2 tsp vanilla extract
  - 1 tsp apple cider vinegar
  - 2 ¼ cups almond flour
  - ¼ cup tapioca starch
  - ½ tsp baking soda
  - ½ tsp sea salt
  - ½ cup cacao nibs
steps:
  - Whisk the butter with the coconut crystals in a large bowl. Add the egg, vanilla and vinegar and whisk for a minute, until smooth and a shade paler.
  - In another bowl, mix the almond flour, tapioca starch, baking soda and salt, rubbing out any lumps. Stir this into the first bowl, then fold in the cacao nibs.
  - Chill the dough for 45 minutes, until firm enough to roll. Toward the end, heat the oven to 350°F and line your baking sheets with parchment.
  - Roll into 1 ½-inch balls, 2 per serving, and set them 3 inches apart. Press them ½ inch thick, since they spread only a little.
  - Bake a sheet at a time for 10 to 12 minutes, until the edges are set and the centers are puffed and still look soft.
  - Rap the sheet on the counter to settle the cookies, then leave them on it for 10 minutes to firm up before moving them to a rack.
keeping: Store in a tight tin for 4 days. Better still, freeze the shaped dough for up to 3 months and bake from frozen, adding 2 minutes.
