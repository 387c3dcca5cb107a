title: Mango Ice Pops
author: small-forks
description: Sunshine on a stick, and soft enough for wobbly teeth. They are nothing but fruit and coconut milk, so this is an easy one to say yes to. Best eaten outside.
courses: [dessert]
seasons: [spring, summer]
tags: popsicles, ice lollies, icy poles, ice blocks, paletas, ice cream, frozen treat, fruit, no cook, kids, kid-friendly, children, toddlers, summer, vegetarian, vegan
prep: 15
cook: 0
wait: 360
serves: 8
sizes: [4, 8, 12, 16]
serving: 1 pop
freezable: true
portable: false
ingredients:
  - 2 mangoes, very ripe
  - 1 banana, ripe and freckled
  - ¾ cup coconut milk, well stirred
  - 1 lime
steps:
  - Slice the cheeks off the mangoes and scoop the flesh into a blender, then trim in what clings to the pits.
  - Add the banana and coconut milk and blend for 1 minute, until no lumps are left to freeze hard. If the fruit is stringy, pass it through a sieve.
  - Squeeze in the lime a little at a time, tasting as you go. Stop while it is still a bit too sweet, since cold dulls sweetness.
  - Pour into 3-ounce pop molds, leaving ¼ inch at the top. Tap out the bubbles, add the sticks and freeze for 6 hours, until solid.
  - Dip the molds in warm water for 15 seconds and ease the pops out. Have children sit down to eat them; for a toddler, let one soften in a bowl and take out the stick.
keeping: Unmold them, wrap them one by one, and you are ready for hot afternoons for the next 2 months. Keep them at the back of the freezer.
leftBehind: nothing
