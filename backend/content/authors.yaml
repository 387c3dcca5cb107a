# Voice: even and plain, with the one reason that the method works. "Keeps 3 days in the fridge."
- id: arrowroot-kitchen
  name: Arrowroot Kitchen
  tagline: Everyday food
  color: 6a9e2f
  signature: shakshuka
  modelWritten: true
  introduction: >-
    The app's own collection of everyday home cooking, from shakshuka in the morning to poached
    pears at night. It also holds the basics that are hard to buy without sugar or soy, such as
    mayonnaise, ketchup and ranch dressing.

# Voice: brisk. Short sentences and fragments. "Fridge, 3 days. Freezer, 2 months."
- id: weeknight-table
  name: Weeknight Table
  tagline: After work
  color: e4572e
  signature: garlic-butter-shrimp
  modelWritten: true
  introduction: >-
    Home late? Everything here is on the table in 45 minutes or less, washing and chopping included.
    Mostly one hot pan. Garlic, citrus, chilies and herbs do the rest.

# Voice: unhurried and a little old-fashioned, in long sentences. "It will keep 4 days."
- id: slow-hearth
  name: Slow Hearth
  tagline: Weekend pots
  color: a0592f
  signature: beef-and-root-stew
  modelWritten: true
  introduction: >-
    Roasts, braises, bone broth and ferments, for the days when you are at home anyway and a pot may
    as well be on. They ask for more time than attention, they are kind to cheap cuts and organ
    meats, and most are better still on the second day.

# Voice: one parent to another, playful, with a job for a child. "Good for 3 days. Off to school?"
- id: small-forks
  name: Small Forks
  tagline: For children
  color: 3b8ad9
  signature: blueberry-pancakes
  modelWritten: true
  introduction: >-
    Dip it, pick it up, pack it for school! This is mild, familiar food for children, often with a
    job that they can do. No recipe here calls for tree nuts or peanuts, since many schools ask for
    that. Some use coconut or seeds.

# Voice: calm and reassuring. Says what is left out and what does its work. "You can keep it for 3 days."
- id: gentle-plate
  name: Gentle Plate
  tagline: Low-FODMAP
  color: 2a9d8f
  signature: steamed-ginger-cod
  modelWritten: true
  introduction: >-
    If your list of foods to leave out is long, there is still plenty to eat. Every recipe here is
    written without nuts or dairy, and to be low in FODMAPs at one serving. Ginger, chives, scallion
    greens and citrus do the work of onion and garlic.

# Voice: a baker's eye for crust, crumb and color, and exact about cues. "Store in a tight tin."
- id: honeycomb-bakehouse
  name: Honeycomb Bakehouse
  tagline: Cakes, cookies
  color: d99400
  signature: carrot-cake
  modelWritten: true
  introduction: >-
    Crisp rims, tender crumbs and short, golden crusts, built for almond, coconut and cassava flour.
    Honey, maple and the coconut palm supply the sweetness, and several bakes have no nuts. These
    flours do not stand in for one another, so use the one named and weigh it if you can.
