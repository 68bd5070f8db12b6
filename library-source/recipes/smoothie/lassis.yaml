- id: mango-lassi
  name: Mango Lassi
  sourceId: traditional
  tags: [Yogurt, Tropical, Classic, Regional, Kid-friendly]
  glass: Highball
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: mango, amount: 300, unit: g, note: 'Very ripe flesh, chilled' }
    - { name: yogurt, amount: 260, unit: g, note: 'Whole-milk, cold' }
    - { name: milk, amount: 90, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: pistachios, amount: 2, unit: tsp, note: 'Slivered, to top', isOptional: true }
  steps:
    - Purée the mango with the sugar and cardamom for 30 seconds, and lift out any fibers that wrap around the blades.
    - Add the yogurt and blend for 15 seconds.
    - Pour in the milk a little at a time, pulsing, until the lassi flows like heavy cream.
    - Divide between glasses and scatter with the pistachios.
  servingTip: It is rich enough to be dessert, and a great relief beside a vindaloo.
  info: Restaurants get their deep color and perfume from canned Alphonso or Kesar pulp, which beats a mediocre fresh mango. The pulp is sweetened, so use the same weight and leave out the sugar.
  illustrationSpec:
    colors: ['#FFD870', '#FBB93C']
    texture: creamy
    dusting: pistachio
    effects: [straw]

- id: sweet-lassi
  name: Sweet Lassi
  aliases: [Meethi Lassi]
  sourceId: traditional
  tags: [Yogurt, Classic, Regional, Sweet, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: yogurt, amount: 240, unit: g, note: 'Whole-milk, cold' }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: ground cardamom, amount: 0.125, unit: tsp }
    - { name: water, amount: 60, unit: ml, note: Very cold }
    - { name: almonds, amount: 1, unit: tsp, note: 'Slivered, to top', isOptional: true }
  steps:
    - If your yogurt has a layer of cream on top, lift it off and save it.
    - Whisk the yogurt, sugar and cardamom in a deep pitcher until the sugar no longer crunches.
    - Add the water, stand the whisk upright and spin its handle between your palms for 2 minutes, until a thick froth forms.
    - Pour from a height into a tumbler, and top with the saved cream and the almonds.
  servingTip: In Punjab a tall one follows a breakfast of stuffed parathas, and a nap often follows that.
  info: The whisk imitates the wooden churn called a madhani, and it leaves more body than a blender does. Use fresh, mild yogurt, since no amount of sugar fixes a sour tub.
  illustrationSpec:
    colors: ['#FFFCF0', '#F5ECD2']
    texture: creamy
    topping: foam
    dusting: nuts

- id: salted-lassi
  name: Salted Lassi
  aliases: [Namkeen Lassi]
  sourceId: traditional
  tags: [Yogurt, Savory, Regional, Refreshing]
  glass: Tumbler
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: yogurt, amount: 200, unit: g, note: Cold }
    - { name: cumin seeds, amount: 0.5, unit: tsp }
    - { name: black salt, amount: 0.25, unit: tsp }
    - { name: water, amount: 120, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Roast the cumin seeds in a dry pan for 90 seconds, until dark brown and smoky smelling, then crush them coarsely.
    - Beat the yogurt with the black salt and most of the cumin until smooth.
    - Whisk in the water gradually and keep whisking for 1 minute, until bubbles cover the surface.
    - Pour over a little ice and finish with the remaining cumin and the mint.
  servingTip: Drink it with lunch on a scorching day, alongside dal and rice or chole.
  info: Yogurt that has grown a little sour is at its best here. Black salt smells of sulfur in the jar but tastes savory and tangy in the glass; plain salt works if you use slightly less.
  illustrationSpec:
    colors: ['#FCFAF0', '#EDE8D4']
    texture: speckled
    ice: cubed
    dusting: nutmeg
    garnishes: [mint]

- id: rose-lassi
  name: Rose Lassi
  sourceId: traditional
  tags: [Yogurt, Floral, Regional, Summer, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: yogurt, amount: 220, unit: g, note: Cold }
    - { name: rose syrup, amount: 30, unit: ml }
    - { name: milk, amount: 45, unit: ml }
    - { name: ice, amount: 40, unit: g }
    - { name: dried rose petals, unit: to_taste, note: 'Food-grade, to top', isOptional: true }
  steps:
    - Tilt the glass and turn it while you dribble a little of the rose syrup down the sides.
    - Blend the rest of the syrup with the yogurt, milk and ice for 20 seconds, until shell pink and foamy.
    - Pour into the striped glass and crumble rose petals over the foam.
  servingTip: Its color makes it a favorite for Holi, next to a plate of gujiya or samosas.
  info: A red South Asian syrup such as Rooh Afza gives the sweetness, scent and color all at once. With rose water instead, use only a few drops and add sugar, and expect a white lassi.
  illustrationSpec:
    colors: ['#FDD6E0', '#F7A6C0']
    texture: creamy
    dusting: rose-petals
    drizzle: berry
    effects: [straw]

- id: kesar-pista-lassi
  name: Kesar Pista Lassi
  aliases: [Saffron Pistachio Lassi]
  sourceId: traditional
  tags: [Yogurt, Nutty, Regional, Holiday]
  glass: Rocks
  servings: 2
  prepMinutes: 22
  ingredients:
    - { name: yogurt, amount: 420, unit: g, note: 'Whole-milk, cold' }
    - { name: pistachios, amount: 30, unit: g, note: Unsalted }
    - { name: saffron, amount: 0.125, unit: tsp, note: Threads }
    - { name: milk, amount: 90, unit: ml }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: ice, amount: 50, unit: g }
  steps:
    - Warm the milk until it steams, crumble in the saffron and let it steep off the heat for 15 minutes, until deep yellow.
    - Slice a few of the pistachios thinly. Grind the rest with the sugar in the blender to a coarse powder.
    - Fish out a few saffron threads, then add the golden milk, yogurt and ice to the blender and run it for 25 seconds.
    - Pour into short glasses and decorate with the sliced nuts and the threads.
  servingTip: Welcome guests with it at Diwali or a wedding lunch.
  info: Kesar is saffron and pista is pistachio, a pairing found all through Indian sweets. Saffron gives up very little to cold yogurt, so the warm steep is what you are paying for.
  illustrationSpec:
    colors: ['#FCEDAE', '#EFD878']
    texture: speckled
    dusting: pistachio

- id: banana-lassi
  name: Banana Lassi
  sourceId: traditional
  tags: [Yogurt, Breakfast, Regional, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: banana, amount: 110, unit: g, note: 'Ripe, not frozen' }
    - { name: yogurt, amount: 180, unit: g, note: Cold }
    - { name: jaggery, amount: 1, unit: tbsp, note: Grated }
    - { name: cardamom pods, amount: 2, unit: piece }
    - { name: water, amount: 75, unit: ml, note: Very cold }
  steps:
    - Split the cardamom pods, discard the husks and pound the seeds fine.
    - Blend the cardamom, jaggery and water for 15 seconds, until the jaggery dissolves.
    - Cut a coin of banana for the rim, add the rest with the yogurt and blend for 20 seconds.
    - Serve at once in a tall glass, with the banana coin.
  servingTip: It is a gentle first thing to have in the morning, with toast or a plate of poha.
  info: A fixture of travelers' cafés across India and Nepal, this is tangier and thinner than a banana smoothie because yogurt outweighs the fruit. Brown sugar is the nearest thing to jaggery.
  illustrationSpec:
    colors: ['#FAF0D0', '#EBD8A4']
    texture: creamy
    topping: foam
    garnishes: [banana]
    effects: [straw]

- id: strawberry-lassi
  name: Strawberry Lassi
  sourceId: traditional
  tags: [Yogurt, Berry, Floral, Regional, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: strawberries, amount: 120, unit: g, note: 'Fresh, hulled' }
    - { name: yogurt, amount: 180, unit: g, note: Cold }
    - { name: sugar, amount: 1.5, unit: tbsp }
    - { name: heavy cream, amount: 22.5, unit: ml }
    - { name: rose water, amount: 0.25, unit: tsp }
    - { name: pistachios, amount: 1, unit: tsp, note: 'Chopped, to top', isOptional: true }
  steps:
    - Dice a quarter of the strawberries finely and drop them into the glass.
    - Purée the others with the sugar and rose water for 20 seconds.
    - Add the yogurt and cream and blend for 10 seconds, no more, so that it keeps some weight.
    - Pour over the diced fruit, stir once and top with the pistachios.
  servingTip: Give it a spoon as well as a straw, for the fruit at the bottom.
  info: Both strawberries and yogurt are acidic, and a little cream makes peace between them. In India this is a winter drink, made when the berries come in from the hills around Mahabaleshwar.
  illustrationSpec:
    colors: ['#FCCED2', '#F5A2AC']
    texture: creamy
    dusting: pistachio
    inclusions: [strawberry]
    effects: [straw]

- id: mint-lassi
  name: Mint Lassi
  aliases: [Pudina Lassi]
  sourceId: traditional
  tags: [Yogurt, Herbal, Savory, Regional, Summer]
  glass: Highball
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: yogurt, amount: 200, unit: g }
    - { name: mint, amount: 8, unit: g, note: 'Leaves, plus a sprig to garnish' }
    - { name: chaat masala, amount: 0.25, unit: tsp }
    - { name: sugar, amount: 1, unit: tsp }
    - { name: water, amount: 60, unit: ml }
    - { name: ice, amount: 60, unit: g }
    - { name: salt, unit: to_taste }
  steps:
    - Blend the mint leaves with the water, sugar and ice for 20 seconds. The cold keeps them from bruising to black.
    - Add the yogurt and chaat masala and pulse until the lassi is an even pale green.
    - Taste before adding salt, because chaat masala already has some, then pour and add the sprig.
  servingTip: Set it down with kebabs or tandoori chicken, where it does the work of a raita.
  info: Spearmint is the mint for this, and only its leaves, as the stems are bitter. For a sweet version, leave out the masala and salt and use four times the sugar.
  illustrationSpec:
    colors: ['#E6F4D2', '#C2E0A4']
    texture: speckled
    garnishes: [mint]
    effects: [straw]

- id: makhaniya-lassi
  name: Makhaniya Lassi
  sourceId: traditional
  tags: [Yogurt, Regional, Creamy, Dessert]
  glass: Small glass
  servings: 2
  prepMinutes: 45
  ingredients:
    - { name: Greek yogurt, amount: 300, unit: g, note: Full-fat }
    - { name: butter, amount: 15, unit: g, note: 'Unsalted, soft' }
    - { name: saffron, amount: 0.125, unit: tsp, note: Threads }
    - { name: heavy cream, amount: 60, unit: ml }
    - { name: powdered sugar, amount: 45, unit: g }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: rose water, amount: 0.25, unit: tsp }
  steps:
    - Heat the cream until just warm, rub the saffron into it and leave for 10 minutes.
    - Beat the yogurt, sugar, cardamom and rose water by hand for 2 minutes, until glossy, then fold in the saffron cream.
    - Spoon into small glasses and chill for 30 minutes.
    - Whip the butter with a fork until pale and fluffy, and put a dab on each glass.
  servingTip: Eat it with a spoon after something fiery, such as a mirchi vada or an onion kachori.
  info: Jodhpur's famous lassi takes its name from makhan, the fresh white butter on top. No water goes in, and it should be almost too thick to pour.
  illustrationSpec:
    colors: ['#FFF0B4', '#F9DC82']
    texture: creamy
    topping: cream
    dusting: saffron

- id: piyush
  name: Piyush
  sourceId: traditional
  tags: [Yogurt, Regional, Sweet, Spiced, Make ahead]
  glass: Highball
  servings: 2
  prepMinutes: 85
  ingredients:
    - { name: Greek yogurt, amount: 220, unit: g, note: Full-fat }
    - { name: buttermilk, amount: 300, unit: ml }
    - { name: nutmeg, amount: 0.125, unit: tsp, note: Freshly grated }
    - { name: sugar, amount: 65, unit: g }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: saffron, unit: to_taste }
  steps:
    - Grind a pinch of saffron with the sugar and stir it into the yogurt along with the nutmeg and cardamom.
    - Rest it for 20 minutes, until the sugar melts and the color spreads. This is a quick shrikhand.
    - Whisk in the buttermilk in a slow stream, aiming for smoothness and no froth.
    - Chill for 1 hour, stir, and serve with a thread or two of saffron on each glass.
  servingTip: Pair it with sabudana vada or misal pav, as the Maharashtrian eating houses of Mumbai do.
  info: The name means nectar. It is made by thinning shrikhand, a dessert of strained yogurt, and its nutmeg and sweet-sour depth set it apart from a lassi.
  illustrationSpec:
    colors: ['#FFF3BE', '#FAE08A']
    texture: creamy
    dusting: saffron

- id: borhani
  name: Borhani
  sourceId: traditional
  tags: [Yogurt, Savory, Spicy, Regional, Make ahead]
  glass: Small glass
  servings: 4
  prepMinutes: 70
  ingredients:
    - { name: yogurt, amount: 500, unit: g, note: Tart }
    - { name: mint, amount: 12, unit: g, note: 'Leaves, plus sprigs to garnish' }
    - { name: ground mustard, amount: 1, unit: tsp }
    - { name: green chili, amount: 5, unit: g }
    - { name: cilantro, amount: 8, unit: g }
    - { name: ground cumin, amount: 1, unit: tsp, note: Toasted }
    - { name: black salt, amount: 1, unit: tsp }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: water, amount: 240, unit: ml, note: Cold }
    - { name: black pepper, unit: to_taste }
  steps:
    - Blend the mint leaves, cilantro and chili with the water for 40 seconds, then strain the green liquid into a pitcher.
    - Whisk in the yogurt, mustard, cumin, black salt, sugar and several grinds of pepper.
    - Refrigerate for 1 hour, during which the mustard loses its bitterness and develops its bite.
    - Stir and taste for a balance of sour, salty, hot and sweet, then pour into small glasses and add the sprigs.
  servingTip: Sip it between mouthfuls of kacchi biryani, the way it is served at weddings in Dhaka.
  info: Mustard is what separates this Bangladeshi feast drink from a salted lassi. It is meant to be pungent, to cut through rich meat and ghee.
  illustrationSpec:
    colors: ['#E8EFCB', '#CBD9A0']
    texture: speckled
    dusting: pepper
    garnishes: [mint]
