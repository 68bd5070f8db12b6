- id: masala-chai
  name: Masala Chai
  aliases: [Chai, Indian Spiced Tea]
  sourceId: traditional
  tags: [Milk tea, Spiced, Classic, Hot]
  glass: Small glass
  servings: 2
  prepMinutes: 14
  ingredients:
    - { name: black tea, amount: 4, unit: tsp, note: Assam CTC if possible }
    - { name: whole milk, amount: 220, unit: ml }
    - { name: cardamom pods, amount: 4, unit: piece }
    - { name: ginger, amount: 10, unit: g }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Small }
    - { name: cloves, amount: 2, unit: piece }
    - { name: black peppercorns, amount: 4, unit: piece }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: water, amount: 280, unit: ml }
  steps:
    - Crack the cardamom, cinnamon, cloves and peppercorns in a mortar, then add the ginger and smash it flat.
    - Boil them in the water in a deep pan for 4 minutes.
    - Add the black tea and simmer for 2 minutes, then pour in the milk and sugar.
    - Let it foam up to the rim, lift the pan until it subsides, and repeat twice. Do not look away, as it boils over in an instant.
    - Strain into glasses from a height.
  servingTip: Have samosas with it, or a stack of plain tea cookies to dunk.
  info: The masala changes from one Indian kitchen to the next, so treat this one as a starting point. Cheap, pellet-shaped CTC tea is better than fine whole leaves, which cannot make themselves heard over the milk and spice.
  illustrationSpec:
    colors: ['#D5A068', '#B87A3E']
    texture: creamy
    effects: [steam]

- id: adrak-chai
  name: Adrak Chai
  aliases: [Ginger Chai]
  sourceId: traditional
  tags: [Milk tea, Spicy, Hot, Winter]
  glass: Small glass
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: black tea, amount: 1, unit: tbsp }
    - { name: ginger, amount: 25, unit: g }
    - { name: milk, amount: 160, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: water, amount: 300, unit: ml }
  steps:
    - Grate the ginger coarsely, straight into the water so that no juice is lost, and boil for 4 minutes.
    - Stir in the black tea and sugar and boil for 1 minute.
    - Add the milk and simmer for 3 minutes, until the color deepens to terracotta.
    - Strain, pressing the ginger with a spoon.
  servingTip: In the monsoon it is inseparable from a plate of onion pakoras.
  info: This is the daily chai of much of northern India, thinner and sharper than the fully spiced kind. Raw ginger has an enzyme that curdles milk, so it must boil before the milk goes in.
  illustrationSpec:
    colors: ['#D29A5C', '#B47234']
    texture: creamy
    effects: [steam]

- id: karak-chai
  name: Karak Chai
  aliases: [Karak Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Sweet, Spiced, Hot]
  glass: Tea glass
  servings: 4
  prepMinutes: 16
  ingredients:
    - { name: black tea, amount: 2.5, unit: tbsp }
    - { name: evaporated milk, amount: 170, unit: ml }
    - { name: cardamom pods, amount: 6, unit: piece, note: Crushed }
    - { name: saffron, unit: to_taste, isOptional: true }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 560, unit: ml }
  steps:
    - Boil the black tea, cardamom and sugar in the water for 6 minutes, until too dark to see through.
    - Pour in the evaporated milk and crumble in a pinch of saffron.
    - Simmer on low for 5 minutes, scooping it up with a ladle and letting it fall back.
    - Strain into small glasses and lay a thread of saffron on each.
  servingTip: Pair it with a flaky paratha rolled around cream cheese, preferably late at night.
  info: South Asian workers brought kadak, or strong, chai to the Gulf, where it became a national habit in Qatar and the Emirates. People pull up outside a tea shop, sound the horn and drink it in the car.
  illustrationSpec:
    colors: ['#DDA55E', '#C07E34']
    texture: creamy
    dusting: saffron
    effects: [steam]

- id: doodh-pati
  name: Doodh Pati
  aliases: [Pakistani Chai]
  sourceId: traditional
  tags: [Milk tea, Regional, Creamy, Hot, Breakfast]
  glass: Teacup
  servings: 2
  prepMinutes: 14
  ingredients:
    - { name: whole milk, amount: 450, unit: ml }
    - { name: black tea, amount: 4, unit: tsp, note: Strong and finely cut }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: cardamom pods, amount: 2, unit: piece, note: Split, isOptional: true }
  steps:
    - Bring the milk and cardamom to the edge of a boil in a heavy pan, scraping the bottom so that it does not catch.
    - Sprinkle in the black tea and sugar and lower the heat.
    - Simmer for 8 minutes, stirring often. Tea gives up its color slowly in milk, so wait for a deep tan.
    - Strain into cups and serve before a skin forms.
  servingTip: Make it part of a truck-stop breakfast, with a paratha and a chili omelet.
  info: The name means milk and leaves, and there is no water in it at all. Pakistan's roadside dhabas often use buffalo milk, so buy the richest you can.
  illustrationSpec:
    colors: ['#DFB382', '#C79058']
    texture: creamy
    effects: [steam]

- id: kashmiri-pink-chai
  name: Kashmiri Pink Chai
  aliases: [Noon Chai, Gulabi Chai]
  sourceId: traditional
  tags: [Milk tea, Regional, Savory, Hot, Winter]
  glass: Teacup
  servings: 4
  prepMinutes: 45
  ingredients:
    - { name: green tea, amount: 3, unit: tbsp, note: Kashmiri or gunpowder }
    - { name: whole milk, amount: 480, unit: ml }
    - { name: salt, amount: 0.5, unit: tsp }
    - { name: baking soda, amount: 0.25, unit: tsp }
    - { name: cardamom pods, amount: 4, unit: piece, note: Crushed }
    - { name: water, amount: 600, unit: ml }
    - { name: cold water, amount: 240, unit: ml, note: Straight from the refrigerator }
    - { name: pistachios, amount: 1, unit: tbsp, note: 'Crushed, to garnish', isOptional: true }
  steps:
    - Boil the green tea in the water for 5 minutes, then add the baking soda, which will fizz.
    - Keep it boiling for about 20 minutes, until only a third is left and the froth is burgundy.
    - Add the cold water all at once. Ladle the tea up and pour it back for 5 minutes, since air deepens the red.
    - Strain, return it to the pan with the cardamom and salt, and add the milk until it turns pink.
    - Simmer for 3 minutes, pour into cups and scatter with the pistachios.
  servingTip: Kashmiris drink it salty, with bread from the morning bakery; at Pakistani winter weddings it is sweetened.
  info: Noon means salt. The dusty pink comes from the tea's reaction with soda and air, not from dye, so if the brew is brown and not wine red, boil it longer before adding milk. Extra soda only makes it soapy.
  illustrationSpec:
    colors: ['#EFBDB6', '#DC9690']
    texture: creamy
    dusting: pistachio
    effects: [steam]

- id: irani-chai
  name: Irani Chai
  aliases: [Hyderabadi Dum Chai]
  sourceId: traditional
  tags: [Milk tea, Regional, Creamy, Sweet, Hot]
  glass: Teacup
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: black tea, amount: 3, unit: tbsp }
    - { name: whole milk, amount: 600, unit: ml }
    - { name: sweetened condensed milk, amount: 30, unit: ml }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: water, amount: 360, unit: ml }
  steps:
    - Put the black tea, sugar and water in a pan, seal it with foil and a lid, and leave on the lowest heat for 20 minutes.
    - Meanwhile, boil the milk in a wide pan, stirring the skin back in, until it has reduced by a third.
    - Whisk the condensed milk into it.
    - Open the tea away from your face, as steam will rush out, and strain it to fill each cup one third full.
    - Top up with the thickened milk.
  servingTip: Serve it with sweet-salty Osmania biscuits; sipping from the saucer is allowed.
  info: In the cafés that Persian immigrants opened in Hyderabad, tea and milk cook for hours in separate pots and meet only in the cup. That gives a toffee richness, with no need for spice.
  illustrationSpec:
    colors: ['#E0B07A', '#C68B4E']
    texture: creamy
    effects: [steam]

- id: kenyan-chai
  name: Kenyan Chai
  aliases: [Chai ya Maziwa]
  sourceId: traditional
  tags: [Milk tea, Regional, Hot, Breakfast]
  glass: Mug
  servings: 4
  prepMinutes: 14
  ingredients:
    - { name: black tea, amount: 2.5, unit: tbsp, note: Kenyan if possible }
    - { name: whole milk, amount: 540, unit: ml }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 540, unit: ml }
    - { name: ground ginger, amount: 0.5, unit: tsp, isOptional: true }
  steps:
    - Heat the milk and water together in a large pan with the ginger.
    - When it steams, scatter the black tea over the surface and add the sugar.
    - Let it rise to a boil once, then turn it low and stir for 2 minutes.
    - Strain into a thermos and pour big mugs from that.
  servingTip: Mandazi, lightly sweet fried dough, are the thing to eat with it at the mid-morning break.
  info: Kenya exports more black tea than any other country, and at home drinks it milky, mild and by the mugful. The local leaf colors quickly and gives the cup a reddish-gold tint.
  illustrationSpec:
    colors: ['#E2B482', '#CB9158']
    texture: creamy
    effects: [steam]

- id: shaah-cadays
  name: Shaah Cadays
  aliases: [Somali Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Spiced, Sweet, Hot]
  glass: Glass mug
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: black tea, amount: 2, unit: tbsp }
    - { name: cardamom pods, amount: 10, unit: piece }
    - { name: milk, amount: 260, unit: ml }
    - { name: cloves, amount: 6, unit: piece }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: ground ginger, amount: 0.5, unit: tsp }
    - { name: sugar, amount: 55, unit: g }
    - { name: water, amount: 750, unit: ml }
  steps:
    - Pound the cardamom, cloves and cinnamon to a rough powder.
    - Simmer it with the ginger, sugar and water for 8 minutes, until you can smell it from the next room.
    - Add the black tea and give it 2 minutes more.
    - Pour in the milk, heat until the surface trembles and strain through a fine sieve.
  servingTip: Serve it at casariya, the Somali late-afternoon tea, with hot sambuus.
  info: Cadays means whitened, and among herders the milk may be a camel's. It is lighter in body than Indian chai and heavier on cardamom and clove.
  illustrationSpec:
    colors: ['#CE9C68', '#AE7540']
    texture: creamy
    effects: [steam]

- id: adeni-tea
  name: Adeni Tea
  aliases: [Shai Adeni, Yemeni Milk Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Spiced, Hot]
  glass: Tea glass
  servings: 3
  prepMinutes: 18
  ingredients:
    - { name: black tea, amount: 5, unit: tsp }
    - { name: evaporated milk, amount: 160, unit: ml }
    - { name: cardamom pods, amount: 5, unit: piece, note: Crushed }
    - { name: cloves, amount: 4, unit: piece }
    - { name: nutmeg, amount: 0.125, unit: tsp, note: Freshly grated }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: hot water, amount: 420, unit: ml }
  steps:
    - Melt the sugar in a deep, dry pan over medium heat for about 3 minutes, until light amber.
    - Off the heat and at arm's length, add the hot water little by little. It will spit violently at first.
    - Add the black tea, cardamom and cloves and simmer for 5 minutes, stirring to dissolve the caramel.
    - Pour in the evaporated milk, add the nutmeg and keep it at a low bubble for 4 minutes.
    - Strain into glasses.
  servingTip: Tear into khaliat al nahl, the cheese-filled honeycomb bread, while the tea cools.
  info: Aden was a great spice port, and its tea shows it. Nutmeg and clove set it apart from karak, and browning the sugar, as some cooks do, adds a faint bitterness that balances the milk.
  illustrationSpec:
    colors: ['#CF9556', '#AC6A2E']
    texture: creamy
    dusting: nutmeg
    effects: [steam]

- id: teh-tarik
  name: Teh Tarik
  aliases: [Pulled Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Sweet, Hot]
  glass: Glass mug
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: black tea, amount: 3, unit: tbsp, note: Tea dust if possible }
    - { name: sweetened condensed milk, amount: 60, unit: ml }
    - { name: water, amount: 480, unit: ml }
  steps:
    - Boil the water, stir in the black tea and leave it covered, off the heat, for 5 minutes.
    - Strain through a cloth into a large pitcher with a handle and mix in the condensed milk.
    - Over the sink, pour it into another pitcher, drawing the two apart to stretch the stream. Start low, because it can scald.
    - Pull it five or six times, until thick with bubbles, and make the last pour into the mugs.
  servingTip: Roti canai with a dish of dal is its partner at any hour.
  info: Tarik is Malay for pull, and the cooks at Malaysia's Indian Muslim mamak stalls do it at full arm's length. It is more than a show, since it froths the tea and cools it to drinking temperature.
  illustrationSpec:
    colors: ['#DA9D5C', '#BE7634']
    texture: creamy
    topping: foam
    toppingColor: '#F0D7B2'
    effects: [steam]

- id: hong-kong-milk-tea
  name: Hong Kong Milk Tea
  aliases: [Silk Stocking Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Creamy, Hot, Classic]
  glass: Coffee cup
  servings: 3
  prepMinutes: 20
  ingredients:
    - { name: Ceylon tea, amount: 24, unit: g, note: A mix of broken leaf and dust }
    - { name: evaporated milk, amount: 180, unit: ml, note: Full-fat }
    - { name: water, amount: 660, unit: ml }
    - { name: sugar, amount: 2, unit: tbsp, isOptional: true }
  steps:
    - Boil the water, add the Ceylon tea and simmer for 3 minutes.
    - Pour through a cloth tea sock into another pot, then pour the tea back through the leaves three more times.
    - Leave the sock in the pot, cover and keep on the lowest heat for 8 minutes.
    - Put the evaporated milk in warm cups, pour the tea in hard so that it mixes itself, and sweeten with the sugar.
  servingTip: Have it at a quarter past three with an egg tart or a buttered pineapple bun.
  info: The long filter bag, stained tan with use, gave rise to the nickname silk stocking tea. The brew should be far too strong to drink black; the canned milk turns that tannin into smoothness.
  illustrationSpec:
    colors: ['#D0935A', '#B06E34']
    texture: creamy
    effects: [steam]

- id: burmese-milk-tea
  name: Burmese Milk Tea
  aliases: [Laphet Yay]
  sourceId: traditional
  tags: [Milk tea, Regional, Sweet, Hot]
  glass: Teacup
  servings: 3
  prepMinutes: 22
  ingredients:
    - { name: black tea, amount: 16, unit: g }
    - { name: sweetened condensed milk, amount: 45, unit: ml }
    - { name: evaporated milk, amount: 75, unit: ml }
    - { name: water, amount: 520, unit: ml }
    - { name: salt, unit: to_taste, isOptional: true }
  steps:
    - Simmer the black tea in the water with a pinch of salt, partly covered, for 15 minutes.
    - Divide the condensed milk and evaporated milk among small cups.
    - Strain the tea into them from high enough to raise a few bubbles.
    - Rattle a spoon in each cup until the thick milk lifts from the bottom.
  servingTip: Dip fried dough sticks in it, and follow with plain green tea, which is free on every teashop table.
  info: Myanmar's teashops have a whole vocabulary for the ratio of tea to the two milks. Add condensed milk for cho seint, sweet and creamy, or hold it back for a cup that is stronger and more astringent.
  illustrationSpec:
    colors: ['#CF8F52', '#AB672C']
    texture: creamy
    effects: [steam]

- id: tibetan-butter-tea
  name: Tibetan Butter Tea
  aliases: [Po Cha]
  sourceId: traditional
  tags: [Milk tea, Regional, Savory, Hot, Winter]
  glass: Tea bowl
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: pu-erh tea, amount: 10, unit: g, note: Or other dark brick tea }
    - { name: butter, amount: 30, unit: g, note: 'Unsalted, cultured if possible' }
    - { name: whole milk, amount: 120, unit: ml }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: water, amount: 800, unit: ml }
  steps:
    - Crumble the tea into the water and boil for 10 minutes.
    - Strain into a deep pot and add the butter, milk and salt.
    - Churn with an immersion blender, kept well under the surface, for 1 minute, until no beads of fat remain. Do not shake it hot in a sealed jar.
    - Reheat until steaming and pour into bowls.
  servingTip: Top up your guest's bowl after every few sips, and knead the last of it with tsampa, roasted barley flour, into a dough to eat.
  info: Expect a light, salty soup and you will like it far better than if you expect tea. On the Tibetan plateau it is made with yak butter in a tall wooden churn and drunk all day.
  illustrationSpec:
    colors: ['#DDBB94', '#BE9268']
    texture: creamy
    effects: [steam]

- id: suutei-tsai
  name: Suutei Tsai
  aliases: [Mongolian Milk Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Savory, Hot]
  glass: Tea bowl
  servings: 4
  prepMinutes: 14
  ingredients:
    - { name: green tea, amount: 1, unit: tbsp, note: Coarse or brick tea }
    - { name: whole milk, amount: 500, unit: ml }
    - { name: salt, amount: 0.5, unit: tsp }
    - { name: water, amount: 500, unit: ml }
  steps:
    - Boil the green tea and salt in the water in a wide pan for 3 minutes.
    - Add the milk. As it heats, lift a ladleful high and let it splash back, thirty times or more.
    - When it is frothy and just coming back to a boil, strain it into a kettle and pour into bowls.
  servingTip: Drink it with buuz, steamed mutton dumplings, or drop a few right into the bowl.
  info: A bowl of this is the first thing handed to anyone who steps into a Mongolian ger. It is pale and gently salty, more milk than tea, and some families enrich it with millet fried in butter.
  illustrationSpec:
    colors: ['#F1E5CC', '#E0CCA6']
    texture: creamy
    effects: [steam]

- id: east-frisian-tea
  name: East Frisian Tea
  aliases: [Ostfriesentee]
  sourceId: traditional
  tags: [Milk tea, Regional, Leaf tea, Hot]
  glass: Teacup
  servings: 6
  prepMinutes: 10
  ingredients:
    - { name: Assam tea, amount: 12, unit: g, note: Or an East Frisian blend }
    - { name: rock sugar, amount: 36, unit: g, note: Large white lumps }
    - { name: heavy cream, amount: 30, unit: ml }
    - { name: water, amount: 750, unit: ml }
  steps:
    - Boil the water, pour on just enough to cover the Assam in a warm pot and draw for 4 minutes. Then add the rest.
    - Put a lump of rock sugar in each small cup and strain the tea over it, listening for the crackle.
    - Lay a spoonful of cream around the inside edge, moving counterclockwise.
    - Watch it sink and bloom back up as a little cloud. Do not stir.
  servingTip: Allow three of these small servings a person, as is the custom; a spoon left in the cup tells the host you have had enough.
  info: In this corner of northwest Germany, tea is drunk in layers of cool cream, bitter tea and finally sugar. The cream goes in against the clock, people say, to make time stand still.
  illustrationSpec:
    colors: ['#EBD0AA', '#B8642A', '#8A3A14']
    texture: cloudy
    effects: [steam]

- id: kiri-tea
  name: Kiri Tea
  aliases: [Sri Lankan Milk Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Hot, Breakfast]
  glass: Teacup
  servings: 2
  prepMinutes: 9
  ingredients:
    - { name: Ceylon tea, amount: 5, unit: tsp, note: Finely broken }
    - { name: milk powder, amount: 4, unit: tbsp, note: Full-cream }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: water, amount: 420, unit: ml }
  steps:
    - Pour the water, boiling, over the Ceylon tea and cover for 5 minutes.
    - Mix the milk powder and sugar in a dry pitcher, which keeps the powder from clumping.
    - Strain in a splash of the tea and beat it to a smooth cream, then strain in the remainder.
    - Pour between the pitcher and a cup a couple of times to froth it, and serve.
  servingTip: Take it first thing in the morning with a gingersnap.
  info: Kiri is Sinhala for milk, which in most Sri Lankan kitchens comes powdered. That is no hardship, since powder adds creaminess without cooling or diluting the tea.
  illustrationSpec:
    colors: ['#DEAE78', '#C58A4E']
    texture: creamy
    effects: [steam]

- id: teh-talua
  name: Teh Talua
  aliases: [Teh Telur, Sumatran Egg Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Creamy, Sweet, Hot]
  glass: Glass mug
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: black tea, amount: 1, unit: tbsp }
    - { name: egg yolk, amount: 18, unit: g }
    - { name: sweetened condensed milk, amount: 15, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: water, amount: 220, unit: ml }
    - { name: lime wedge, amount: 1, unit: piece }
  steps:
    - Set the black tea to simmer in the water for 5 minutes.
    - In a heatproof glass, whip the egg yolk and sugar with a frother or small whisk for 3 minutes, until thick and nearly white.
    - Strain the tea, still bubbling, into the middle of the egg, so that a deep foam rises.
    - Pour in the condensed milk and let it sink.
    - Squeeze in a few drops from the lime wedge and stir just before drinking.
  servingTip: It is filling enough to be an early breakfast, with sticky rice and a fried banana.
  info: The Minangkabau of West Sumatra make this custardy tea, often with a duck egg, and the lime removes any egginess. Hot tea only partly cooks the yolk, so use a pasteurized egg for anyone who should avoid raw ones.
  illustrationSpec:
    colors: ['#E9C88E', '#B9783A', '#F5E6C2']
    isLayered: true
    texture: creamy
    topping: foam
    toppingColor: '#FAEBC4'
    garnishes: [lime-wedge]
    effects: [steam]

- id: gur-chai
  name: Gur Chai
  aliases: [Jaggery Tea]
  sourceId: traditional
  tags: [Milk tea, Regional, Sweet, Hot, Winter]
  glass: Small glass
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: black tea, amount: 1, unit: tbsp }
    - { name: jaggery, amount: 30, unit: g, note: Grated }
    - { name: milk, amount: 200, unit: ml }
    - { name: fennel seeds, amount: 1, unit: tsp, note: Bruised }
    - { name: water, amount: 240, unit: ml }
  steps:
    - Boil the fennel seeds and jaggery in the water for 3 minutes, then add the black tea and simmer for 2 minutes.
    - Bring the milk to a boil in a separate pan.
    - Take both off the heat and stir the hot milk into the tea.
    - Strain and serve without boiling it again.
  servingTip: Crack roasted peanuts or a slab of sesame brittle with it on a cold night.
  info: Punjab drinks this in winter, when the sugarcane is crushed and the new gur is soft and tastes of butterscotch. Jaggery often splits milk that is boiled with it, hence the two pans.
  illustrationSpec:
    colors: ['#C99356', '#A5692E']
    texture: creamy
    effects: [steam]
