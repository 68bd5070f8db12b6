- id: chocolate-malt
  name: Chocolate Malt
  sourceId: traditional
  tags: [Malt, Chocolate, Classic, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: malted milk powder, amount: 3, unit: tbsp }
    - { name: chocolate syrup, amount: 2.5, unit: tbsp }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Blend the milk, malted milk powder and chocolate syrup for 10 seconds, until no tan specks float on top.
    - Add the ice cream and run on low for 15 seconds, until thick but still pourable.
    - Fill a fountain glass and add the whipped cream and cherry.
  servingTip: Drugstore counters served it with a couple of plain wafer cookies on the saucer.
  info: The old fountain formula uses vanilla ice cream, since chocolate ice cream buries the toasty taste of the malt. Look for malted milk powder near the cocoa mixes; the diastatic malt sold for bread is a different thing.
  illustrationSpec:
    colors: ['#C49E7C', '#9C6E4A']
    texture: creamy
    topping: whipped-cream
    garnishes: [cherry]
    effects: [straw]

- id: vanilla-malt
  name: Vanilla Malt
  sourceId: traditional
  tags: [Malt, Classic, Creamy, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: vanilla ice cream, amount: 260, unit: g }
    - { name: malted milk powder, amount: 2.5, unit: tbsp }
    - { name: milk, amount: 105, unit: ml }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: whipped cream, amount: 15, unit: g, isOptional: true }
    - { name: nutmeg, unit: to_taste, note: For grating, isOptional: true }
  steps:
    - Whisk the malt powder and vanilla extract into the milk.
    - Let it stand for 5 minutes to dissolve fully, with the ice cream softening beside it.
    - Blend the two for 15 seconds, until the color of old piano keys.
    - Pour, and add a spoonful of whipped cream and a scrape of nutmeg.
  servingTip: Try it with onion rings, or with a slice of warm cherry pie.
  info: If you have ever wondered what malt tastes like, this is the way to find out. The powder is dried milk, wheat and sprouted barley, and it adds a flavor like the browned edge of a cookie.
  illustrationSpec:
    colors: ['#FAEDCB', '#EDD6A2']
    texture: creamy
    topping: whipped-cream
    dusting: nutmeg
    effects: [straw]

- id: strawberry-malt
  name: Strawberry Malt
  sourceId: traditional
  tags: [Malt, Berry, Classic, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: strawberry ice cream, amount: 260, unit: g }
    - { name: malted milk powder, amount: 1.5, unit: tbsp }
    - { name: strawberry jam, amount: 1, unit: tbsp }
    - { name: milk, amount: 105, unit: ml }
    - { name: strawberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Break up the jam by blending it with the milk and malt powder for 15 seconds.
    - Add the ice cream and blend for 20 seconds, long enough to chop any frozen pieces of fruit in it.
    - Pour into a cold glass and put the strawberry on the rim.
  servingTip: A club sandwich and potato chips make it a lunch counter meal.
  info: Malt gives strawberry a baked note, so that the glass tastes like shortcake. It takes only about half as much powder as a chocolate malt before the fruit starts to fade.
  illustrationSpec:
    colors: ['#F9C6C0', '#F09A9C']
    texture: creamy
    garnishes: [strawberry]
    effects: [straw]

- id: hot-fudge-malt
  name: Hot Fudge Malt
  sourceId: traditional
  tags: [Malt, Chocolate, Dessert, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: hot fudge sauce, amount: 60, unit: g }
    - { name: malted milk powder, amount: 2, unit: tbsp }
    - { name: vanilla ice cream, amount: 260, unit: g, note: Frozen hard }
    - { name: milk, amount: 90, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: peanuts, amount: 2, unit: tsp, note: 'Chopped, to top', isOptional: true }
  steps:
    - Microwave the fudge sauce for 20 seconds, until it runs off a spoon but is warm rather than hot.
    - Blend the milk, malt powder and ice cream for 15 seconds.
    - Pour in half of the fudge and pulse twice. It will seize into chewy little flecks.
    - Fill the glass, add the whipped cream and peanuts, and pour on the remaining fudge.
  servingTip: Bring the last of the fudge to the table in a small pitcher, so that it is still warm when it lands.
  info: Unlike syrup, fudge sauce is made with butter and cream and firms up in the cold. The result is halfway between a malt and a sundae, and it needs a spoon.
  illustrationSpec:
    colors: ['#D2B292', '#A47A56']
    texture: speckled
    topping: whipped-cream
    dusting: nuts
    drizzle: chocolate
    effects: [straw]

- id: malted-milk-ball-shake
  name: Malted Milk Ball Shake
  sourceId: traditional
  tags: [Malt, Chocolate, Dessert, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: malted milk balls, amount: 45, unit: g }
    - { name: chocolate ice cream, amount: 100, unit: g }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: milk, amount: 105, unit: ml }
    - { name: malted milk powder, amount: 1, unit: tbsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Seal the malted milk balls in a bag, so that they cannot roll away, and crack them with the bottom of a pan.
    - Blend both ice creams with the milk and malt powder for 15 seconds.
    - Stir in most of the candy by hand and pour.
    - Top with whipped cream and the biggest of the remaining pieces.
  servingTip: Make it just as the movie starts, because the crunch lasts only about ten minutes.
  info: The crisp centers of Whoppers or Maltesers dissolve if they go through the blender. Mixing two ice creams gives a milk chocolate base that matches their coating.
  illustrationSpec:
    colors: ['#CCA886', '#A67A54']
    texture: speckled
    topping: whipped-cream
    dusting: crumbs
    effects: [straw]

- id: elvis-malt
  name: Elvis Malt
  sourceId: traditional
  tags: [Malt, Nutty, Smoky, Dessert]
  glass: Pint
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: peanut butter, amount: 2, unit: tbsp }
    - { name: banana, amount: 80, unit: g, note: 'Peeled, plus a slice to garnish' }
    - { name: bacon, amount: 2, unit: slice }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: malted milk powder, amount: 1.5, unit: tbsp }
  steps:
    - Fry the bacon over medium heat for 8 minutes, until brittle, and cool it on paper towels for 5 minutes.
    - Blend the milk, malt powder, peanut butter and banana for 20 seconds.
    - Add the ice cream and blend for 10 seconds, then pour into a pint glass.
    - Crumble half of the bacon over the top, stand the rest in the glass and add the banana slice.
  servingTip: Use the strip of bacon as an edible spoon.
  info: This is a tribute to the fried peanut butter, banana and bacon sandwich that is forever linked with Elvis Presley. Keep the bacon out of the blender, where it turns soggy and its fat goes waxy.
  illustrationSpec:
    colors: ['#F0D9A8', '#D9B372']
    texture: creamy
    dusting: crumbs
    garnishes: [banana]
    effects: [straw]

- id: frozen-custard-concrete
  name: Frozen Custard Concrete
  sourceId: traditional
  tags: [Frozen, Regional, Dessert, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: frozen custard, amount: 260, unit: g }
    - { name: hot fudge sauce, amount: 1.5, unit: tbsp, note: At room temperature }
    - { name: cherries, amount: 50, unit: g, note: 'Tart if possible, pitted' }
    - { name: pecans, amount: 15, unit: g, note: Toasted and chopped }
  steps:
    - Freeze a mixing bowl and a tumbler for 10 minutes. Meanwhile, chop all but one of the cherries and blot them dry.
    - Beat the custard in the cold bowl with a sturdy spoon or a mixer for 30 seconds, until pliable.
    - Fold in the fudge sauce, chopped cherries and pecans, and pack it all into the tumbler.
    - Return it to the freezer for 10 minutes, then top with the whole cherry.
  servingTip: Plant a spoon in it and, if you feel confident, hand it over upside down.
  info: Ted Drewes in St. Louis made its name with a shake so thick that it stays in an inverted cup. There is no milk at all, and any candy, cookie or fruit can be mixed in.
  illustrationSpec:
    colors: ['#F6E4BC', '#DDBC94']
    texture: speckled
    topping: ice-cream
    toppingColor: '#F8E8C2'
    dusting: nuts
    drizzle: chocolate
    garnishes: [cherry]

- id: chocolate-soft-serve-shake
  name: Chocolate Soft-Serve Shake
  aliases: [Chocolate Frosty]
  sourceId: traditional
  tags: [Frozen, Chocolate, Make ahead, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 250
  ingredients:
    - { name: whole milk, amount: 360, unit: ml }
    - { name: chocolate syrup, amount: 3, unit: tbsp }
    - { name: sweetened condensed milk, amount: 90, unit: ml }
    - { name: heavy cream, amount: 120, unit: ml, note: Cold }
    - { name: vanilla extract, amount: 1, unit: tsp }
  steps:
    - Whisk the milk, chocolate syrup, condensed milk and vanilla together and seal them in a large freezer bag.
    - Freeze the bag flat for 4 hours, until the sheet is firm.
    - Snap it into pieces, put them in the blender with the cream and wait 3 minutes.
    - Pulse, scraping down between bursts, then blend for 20 seconds, until it stands in soft peaks.
    - Spoon into cold tumblers.
  servingTip: Dipping hot French fries in it is not only allowed but expected.
  info: The drive-through original sits between a shake and soft serve, and it is only mildly chocolate, with plenty of vanilla. Condensed milk keeps the frozen base soft enough for a home blender.
  illustrationSpec:
    colors: ['#B98760', '#96613E']
    texture: frozen

- id: dusty-road-malt
  name: Dusty Road Malt
  sourceId: traditional
  tags: [Malt, Chocolate, Dessert]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: coffee ice cream, amount: 260, unit: g }
    - { name: malted milk powder, amount: 3, unit: tbsp }
    - { name: chocolate syrup, amount: 1.5, unit: tbsp }
    - { name: milk, amount: 90, unit: ml }
  steps:
    - Shape a quarter of the ice cream into a neat scoop and put it back in the freezer.
    - Blend the rest with the milk and half of the malt powder for 15 seconds, and pour it into the glass.
    - Set the scoop on top and coat it with the chocolate syrup.
    - Sift the remaining malt powder over everything in a thick layer.
  servingTip: Eat the top with a spoon first, and do not breathe in over the powder.
  info: It is named for the soda fountain sundae in which dry malt plays the dust. Where the powder meets the syrup it forms a sticky, slightly crunchy crust that is the best part.
  illustrationSpec:
    colors: ['#D0AE84', '#AE8354']
    texture: creamy
    topping: ice-cream
    toppingColor: '#C9A275'
    dusting: crumbs
    drizzle: chocolate
    effects: [straw]
