- id: bourbon-vanilla-milkshake
  name: Bourbon Vanilla Milkshake
  sourceId: traditional
  tags: [Spiked, Creamy, Dessert]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: bourbon, amount: 45, unit: ml }
    - { name: vanilla ice cream, amount: 260, unit: g, note: Frozen hard }
    - { name: milk, amount: 30, unit: ml }
    - { name: maple syrup, amount: 1, unit: tsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: nutmeg, unit: to_taste, note: For grating, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Measure the bourbon into the serving glass and put it in the freezer for 15 minutes, to chill both at once.
    - Tip it into the blender with the maple syrup and ice cream and pulse, adding only as much milk as it takes to get things moving.
    - Pour into the cold glass and finish with whipped cream, nutmeg and the cherry.
  servingTip: Serve it after ribs or brisket, and keep it away from the children's shakes, which look the same.
  info: Bourbon picks up vanilla and caramel from new oak barrels, so it fits right in. Alcohol melts ice cream fast, which is why it replaces most of the milk.
  illustrationSpec:
    colors: ['#FAECC8', '#EBCF98']
    texture: creamy
    topping: whipped-cream
    dusting: nutmeg
    garnishes: [cherry]
    effects: [straw]

- id: irish-cream-milkshake
  name: Irish Cream Milkshake
  aliases: [Baileys Milkshake]
  sourceId: traditional
  tags: [Spiked, Creamy, After dinner, Chocolate]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: Irish cream, amount: 60, unit: ml, note: Chilled }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: Irish whiskey, amount: 15, unit: ml }
    - { name: instant coffee, amount: 0.5, unit: tsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: dark chocolate, unit: to_taste, note: For grating, isOptional: true }
  steps:
    - Stir the instant coffee into the whiskey until the granules dissolve.
    - Blend that with the Irish cream and ice cream on low for 12 seconds. The liqueur does the job of milk.
    - Pour, spoon on the whipped cream and cover it with grated chocolate.
  servingTip: It takes the place of dessert, coffee and a nightcap in the lazy week after Christmas.
  info: On its own, Irish cream all but disappears into ice cream. A little whiskey and coffee underline the flavors that are already in the bottle.
  illustrationSpec:
    colors: ['#E9D4B4', '#CFAE84']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    effects: [straw]

- id: stout-float
  name: Stout Float
  aliases: [Guinness Float]
  sourceId: traditional
  tags: [Spiked, Float, Bitter, Low alcohol]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: stout, amount: 300, unit: ml, note: Cold }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: chocolate syrup, amount: 1, unit: tbsp, isOptional: true }
  steps:
    - Stir the chocolate syrup with a splash of the stout in the bottom of a pint glass.
    - Tilt the glass, pour in the remaining stout and let it settle for 1 minute, until black with a tan head.
    - Ease in the ice cream a scoop at a time, pausing if the foam surges.
  servingTip: Give it a few minutes before the first sip, since it improves as the ice cream melts in.
  info: Sweet ice cream makes a dry Irish stout seem more bitter, and the syrup bridges the gap. A milk stout or chocolate stout needs no such help, and anything very hoppy is best avoided.
  illustrationSpec:
    colors: ['#C9A67C', '#3A2014', '#1E100A']
    texture: cloudy
    topping: ice-cream
    effects: [bubbles]

- id: bananas-foster-milkshake
  name: Bananas Foster Milkshake
  sourceId: traditional
  tags: [Spiked, Dessert, Fruity, Spiced]
  glass: Hurricane
  servings: 2
  prepMinutes: 32
  ingredients:
    - { name: banana, amount: 200, unit: g, note: Peeled and thickly sliced }
    - { name: dark rum, amount: 60, unit: ml }
    - { name: vanilla ice cream, amount: 400, unit: g }
    - { name: brown sugar, amount: 3, unit: tbsp }
    - { name: butter, amount: 15, unit: g }
    - { name: ground cinnamon, amount: 0.25, unit: tsp }
    - { name: milk, amount: 90, unit: ml }
    - { name: whipped cream, amount: 40, unit: g, isOptional: true }
  steps:
    - Melt the butter, sugar and cinnamon in a skillet, add the banana and cook for 3 minutes, until glazed and soft.
    - Scrape it into a bowl, well away from the stove, and stir in the rum. Freeze for 25 minutes.
    - Set aside a few slices and some sauce, and blend the rest with the milk until smooth.
    - Pulse in the ice cream briefly, since the rum will soften it fast.
    - Pour, and top with whipped cream and the saved banana and sauce.
  servingTip: Finish a Mardi Gras dinner of gumbo or jambalaya with it.
  info: The dessert was created at Brennan's in New Orleans, where it is flamed at the table. Nothing is set alight here, so the rum keeps its full strength.
  illustrationSpec:
    colors: ['#EDD2A0', '#D3A562']
    texture: creamy
    topping: whipped-cream
    drizzle: caramel
    garnishes: [banana]
    effects: [straw]

- id: rum-raisin-milkshake
  name: Rum Raisin Milkshake
  sourceId: traditional
  tags: [Spiked, Dessert, Winter]
  glass: Tumbler
  servings: 1
  prepMinutes: 65
  ingredients:
    - { name: dark rum, amount: 37.5, unit: ml }
    - { name: raisins, amount: 35, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 60, unit: ml }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Chop the raisins roughly, so that they plump faster, and soak them in the rum for 1 hour.
    - Lift out a spoonful, and blend the rest with their rum and the milk for 30 seconds.
    - Add the ice cream and pulse until just smooth.
    - Pour, drop the saved raisins on top and dust with cinnamon.
  servingTip: A thin slice of ginger cake or Caribbean black cake belongs beside it.
  info: A pungent Jamaican rum gives the flavor people remember from the ice cream parlor. Raisins keep for months in a jar of rum and only get better, so soak more than you need.
  illustrationSpec:
    colors: ['#EEDCB8', '#D2B080']
    texture: speckled
    dusting: cinnamon
    effects: [straw]

- id: amaretto-cherry-milkshake
  name: Amaretto Cherry Milkshake
  sourceId: original
  tags: [Spiked, Fruity, Nutty, After dinner]
  glass: Wine glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: amaretto, amount: 45, unit: ml }
    - { name: cherries, amount: 100, unit: g, note: 'Pitted, frozen' }
    - { name: vanilla ice cream, amount: 165, unit: g }
    - { name: milk, amount: 45, unit: ml }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: almonds, amount: 2, unit: tsp, note: 'Sliced and toasted, to top', isOptional: true }
  steps:
    - Keep a cherry back, and blend the others with the amaretto and lemon juice for 25 seconds, to a dark sorbet.
    - Put a spoonful of it in the bottom of a wine glass.
    - Add the ice cream and milk to the blender, run it for 10 seconds and pour.
    - Scatter with the almonds and set the cherry in the middle.
  servingTip: Pass a dish of crisp amaretti cookies to crumble over it.
  info: Cherries, almond and cream add up to something very like a Bakewell tart. Frozen fruit makes up for the thinning effect of the liqueur, and lemon reins in its sweetness.
  illustrationSpec:
    colors: ['#E4A0B4', '#C86488', '#861C40']
    texture: speckled
    dusting: nuts
    garnishes: [cherry]
    effects: [straw]

- id: hummer
  name: Hummer
  sourceId: traditional
  tags: [Spiked, Regional, Classic, After dinner]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: white rum, amount: 45, unit: ml }
    - { name: coffee liqueur, amount: 45, unit: ml }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: ice, amount: 50, unit: g }
  steps:
    - Blend the rum, coffee liqueur and ice for 10 seconds, until the cubes are broken down.
    - Add the ice cream and blend for 10 seconds more, until it is smooth and just thin enough to sip.
    - Pour into a cold rocks glass and leave it ungarnished.
  servingTip: Make one round only, once the boat is tied up, because it is far stronger than it tastes.
  info: Bartender Jerome Adams created this at Detroit's Bayview Yacht Club in the late 1960s, and sailors spread it around Michigan. The story goes that a customer said it made him want to hum.
  illustrationSpec:
    colors: ['#E2C8A4', '#C4A070']
    texture: creamy

- id: cranachan-milkshake
  name: Cranachan Milkshake
  sourceId: original
  tags: [Spiked, Berry, Dessert, Regional]
  glass: Tumbler
  servings: 1
  prepMinutes: 14
  ingredients:
    - { name: Scotch, amount: 30, unit: ml, note: Unpeated }
    - { name: raspberries, amount: 70, unit: g }
    - { name: rolled oats, amount: 2, unit: tbsp }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: honey, amount: 2, unit: tsp }
    - { name: milk, amount: 45, unit: ml }
  steps:
    - Toast the oats in a dry pan for 4 minutes, until they smell like oatcakes, and cool them for 5 minutes.
    - Crush most of the raspberries with half of the honey in the bottom of a tumbler.
    - Blend the Scotch, milk, remaining honey and half of the oats for 20 seconds, then pulse in the ice cream.
    - Pour it over the fruit, swirl once, and top with the other oats and the whole berries.
  servingTip: Serve it on Burns Night, January 25, when the haggis has been cleared away.
  info: Cranachan is Scotland's dessert of cream, raspberries, toasted oats, honey and whisky. A soft Speyside malt or a blend suits it, and heather honey is traditional if you can get it.
  illustrationSpec:
    colors: ['#FAEED2', '#F5CFC4', '#DC3C62']
    texture: speckled
    dusting: oats
    garnishes: [raspberry]
    effects: [straw]
