title: Brown Butter Pecan Sandies
author: honeycomb-bakehouse
description: The shortest of cookies, barely sweet, which crumble at the first bite and then melt. Toasted pecans go in both ground and chopped. Browned butter is the whole perfume, and no dairy-free fat can imitate it.
courses: [dessert]
seasons: [autumn, winter]
tags: shortbread, cookies, biscuits, baking, sweet treat, Christmas, holiday, afternoon tea, gift, vegetarian
prep: 25
cook: 30
wait: 60
serves: 12
sizes: [6, 12, 24]
serving: 2 cookies
freezable: true
portable: true
sweetener:
  coconut crystals: crumb
  maple syrup: binder
makes: [cookies]
ingredients:
  - 1 cup pecans, chopped
  - 8 tbsp butter
  - 6 tbsp coconut crystals
  - 1 cup almond flour
  - ¾ cup cassava flour
  - ½ tsp sea salt
  - 2 tbsp maple syrup
  - 2 tsp vanilla extract
  - 1 tbsp water
steps:
  - Toast the pecans in a light-colored skillet over medium heat, stirring, for 4 to 5 minutes, until fragrant. Tip them onto a plate and wipe the pan.
  - Add the butter and swirl for 5 to 7 minutes, until the foam subsides and the specks beneath turn deep brown. Scrape it all into a large bowl and cool for 15 minutes.
  - Pulse half the pecans with the coconut crystals in a food processor until fine. Pulse in the almond flour, cassava flour and salt.
  - Whisk the maple syrup, vanilla and water into the butter. Stir in the ground mixture and the remaining pecans. If a squeezed handful falls apart, add a few more drops of water.
  - Chill the dough for 20 minutes while the oven heats to 325°F. Squeeze it into 1 ¼-inch balls, 2 per serving, and press them ½ inch thick on a large lined baking sheet, 1 inch apart.
  - Bake for 16 to 19 minutes, until dry on top and a shade darker at the edges. Cool on the sheet for 25 minutes, as they break if moved warm.
keeping: Store in a tight tin for a week, stacked with care, or freeze for 3 months.
