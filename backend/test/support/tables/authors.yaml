- id: corner-kitchen
  name: Corner Kitchen
  introduction: Plain food for every day.
- id: hill-bakery
  name: Hill Bakery
  introduction: Small bakes.
  site: { name: Hill Bakery's journal, url: "https://example.com/hill" }
