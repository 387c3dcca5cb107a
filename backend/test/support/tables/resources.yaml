- category: Fats
  name: Duck Fat
  description: For roasting. The label should list nothing else.
  where: Butchers.
