title: Fudgy Brownies
author: honeycomb-bakehouse
description: Nearly black, dense as ~fudge~, with just enough cassava flour to cut a sharp edge. One saucepan does the mixing, and one hard minute of beating makes the shine.
courses: [dessert]
seasons: [any]
tags: chocolate brownies, chocolate fudge cake, chocolate slice, traybake, bars, baking, sweet treat, bake sale, party, birthday, kids, kid-friendly, vegetarian
prep: 15
cook: 32
wait: 95
serves: 16
sizes: [8, 16, 32]
pansForEverySize: true
serving: 1 brownie
freezable: true
portable: true
sweetener: crumb
ingredients:
  - 10 tbsp butter -> 8 tbsp coconut oil -> 8 tbsp palm shortening -> 7 tbsp avocado oil -> 8 tbsp ghee
  - 1 ¼ cups coconut crystals
  - ¼ cup maple syrup
  - 1 cup cocoa powder
  - ½ tsp sea salt
  - 2 large eggs, cold
  - 2 tsp vanilla extract
  - 5 tbsp cassava flour
steps:
  - Heat the oven to 325°F and line an 8-inch square pan with parchment. The smallest batch fits an 8x4-inch loaf pan, the largest a 9x13-inch pan.
  - "{Melt|liquid=Warm} the butter in a saucepan over low heat. Add the coconut crystals and maple syrup and stir for 2 minutes, until hot but not bubbling."
  - Off the heat, stir in the cocoa powder and salt. It will look gritty. Let it cool for 5 minutes, until just warm.
  - Beat in the eggs one at a time, then the vanilla. Beat hard for a full minute more, until the batter is thick and glossy with no greasy rim.
  - Stir in the cassava flour until no streaks remain, and spread the batter into the corners of the pan.
  - Bake for 24 to 28 minutes, until the top is set and a toothpick in the center brings up damp crumbs. A clean toothpick means they have gone too far.
  - Cool in the pan for about 1 ½ hours, then lift out and cut into squares, wiping the knife between cuts.
keeping: Fudgiest on the second day. Store in a tight tin for 3 days or the fridge for a week, or freeze for 3 months.
