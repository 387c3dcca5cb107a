title: Hibiscus-Poached Pears
author: arrowroot-kitchen
description: Whole pears turned garnet red by tart hibiscus, with orange and warm spice. The longer they sit in their liquid, the deeper the color goes.
courses: [dessert]
seasons: [autumn, winter]
tags: poached fruit, spiced, dinner party, Christmas, holiday, make ahead, autumn, fall, vegetarian
prep: 15
cook: 55
wait: 70
serves: 4
sizes: [2, 4, 6, 8]
serving: 1 pear
freezable: false
portable: false
sweetener: body
ingredients:
  - 1 orange
  - 4 cups water
  - ½ cup honey
  - 2 small cinnamon sticks
  - 2 star anise
  - ½ cup dried hibiscus
  - 4 pears, firm, such as Bosc
steps:
  - Pare wide strips of zest from the orange into a saucepan that will hold the pears snugly, and squeeze in its juice. Add the water, honey, cinnamon sticks and star anise and bring to a boil.
  - Off the heat, add the hibiscus and steep for 10 minutes. Strain, then return the liquid to the pan with the cinnamon sticks and star anise.
  - Peel the pears, leaving the stems on. Scoop out the cores from below with a small spoon and trim the bases flat.
  - Lay the pears in the liquid under a round of parchment. Simmer gently for 20 to 30 minutes, turning them a few times, until a skewer slides easily into the thickest part.
  - Let them cool in the pan for 1 hour, turning once for an even color, then stand them in shallow bowls.
  - Boil the liquid over high heat for 15 to 20 minutes, until it coats a spoon. Let it cool a little and pour it over the pears.
keeping: Keeps 4 days in the fridge. Store the pears in their poaching liquid and boil it down on the day.
leftBehind:
  dried hibiscus: all
  cinnamon stick: all
  star anise: all
