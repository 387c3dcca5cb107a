title: Gingersnaps
author: honeycomb-bakehouse
description: Thin, dark and peppery, with a real snap once they are cold. Coconut nectar gives them the bittersweet depth that usually comes from ~molasses~.
courses: [dessert, snack]
seasons: [autumn, winter]
tags: ginger cookies, ginger biscuits, ginger snaps, gingerbread, spice cookies, Christmas cookies, baking, holiday, lunchbox, afternoon tea, vegetarian
prep: 25
cook: 28
wait: 50
serves: 12
sizes: [6, 12, 24]
pansForEverySize: true
serving: 2 cookies
freezable: true
portable: true
sweetener: crumb
makes: [gingersnaps, cookies]
ingredients:
  - 1 tbsp ground flaxseed
  - 2 tbsp water
  - 8 tbsp butter, soft -> 7 tbsp palm shortening -> 7 tbsp coconut oil, soft but not melted -> 7 tbsp ghee, soft
  - ½ cup coconut crystals
  - 4 tbsp coconut nectar
  - 1 ½ cups cassava flour, spooned and leveled
  - 1 tbsp ground ginger
  - 1 tsp ground cinnamon
  - ⅛ tsp ground cloves
  - ¾ tsp baking soda
  - ¼ tsp sea salt
steps:
  - Stir the flaxseed into the water and leave for 5 minutes.
  - Beat the butter and coconut crystals for 2 minutes, then beat in the coconut nectar and the soaked flaxseed.
  - Whisk the cassava flour, ginger, cinnamon, ground cloves, baking soda and salt, and stir them in to make a soft dough. Chill for 20 minutes while the oven heats to 350°F.
  - Line a baking sheet for every dozen cookies. Roll 2 balls per serving, set them 3 inches apart and press each ¼ inch thick with the base of a glass. Cracked edges are as they should be.
  - Bake one sheet at a time for 13 to 15 minutes, until crackled and a shade darker at the rim.
  - Cool on the sheet for 30 minutes. They leave the oven soft and harden as they stand.
keeping: Store for 1 week in an airtight tin or 3 months in the freezer. If they soften, a few minutes in a low oven brings back the snap.
