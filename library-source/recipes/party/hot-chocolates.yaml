- id: hot-chocolate
  name: Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Hot, Classic, Zero proof, Kid-friendly]
  glass: Mug
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: dark chocolate, amount: 160, unit: g, note: About 60% cacao }
    - { name: milk, amount: 900, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp, note: Alcohol-free }
    - { name: salt, unit: to_taste }
    - { name: whipped cream, amount: 100, unit: g, note: To top, isOptional: true }
  steps:
    - Shave a few curls from the chocolate for the top and chop the rest finely.
    - Heat a quarter of the milk until it steams, take it off the heat and whisk in the chocolate until dark and shiny.
    - Whisk in the remaining milk, the sugar and a pinch of salt, and heat for 5 minutes, until small bubbles ring the pan.
    - Add the vanilla, pour into mugs and top with the whipped cream and chocolate curls.
  servingTip: Warm the mugs with hot water first, and have buttered toast ready for dipping.
  info: Melting the chocolate into a little milk makes a smooth emulsion, where dropping it into the whole pan leaves specks. A bar melts better than chips, which are made to hold their shape.
  illustrationSpec:
    colors: ['#8E5A3A', '#5F3520']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    effects: [steam]

- id: hot-cocoa
  name: Hot Cocoa
  sourceId: traditional
  tags: [Chocolate, Hot, Zero proof, Kid-friendly, Winter]
  glass: Mug
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: cocoa powder, amount: 35, unit: g }
    - { name: milk, amount: 950, unit: ml }
    - { name: sugar, amount: 60, unit: g }
    - { name: water, amount: 75, unit: ml }
    - { name: vanilla extract, amount: 0.75, unit: tsp, note: Alcohol-free }
    - { name: salt, unit: to_taste }
    - { name: marshmallows, amount: 40, unit: g, note: To top, isOptional: true }
  steps:
    - Stir the cocoa, sugar and a pinch of salt in a saucepan, letting the sugar grind out the lumps.
    - Add the water and let the paste bubble over medium heat for 1 minute, stirring, until it smells like brownies.
    - Pour in the milk gradually and heat for 5 minutes, stopping short of a boil.
    - Beat in the vanilla until foamy, fill the mugs and cover with marshmallows.
  servingTip: Have it on the stove when the sledders come in, and cool the smallest child's with cold milk.
  info: Cocoa is lighter than a drink made from melted chocolate, so a big mug is not too much. The brief boil with water wakes up the powder and rids it of its dusty taste. Dutch-process cocoa gives a darker, mellower cup.
  illustrationSpec:
    colors: ['#A06C4A', '#74452B']
    texture: creamy
    topping: marshmallows
    effects: [steam]

- id: mexican-hot-chocolate
  name: Mexican Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Hot, Spiced, Regional, Zero proof]
  glass: Mug
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: Mexican chocolate, amount: 135, unit: g }
    - { name: milk, amount: 950, unit: ml }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Plus more to garnish }
    - { name: cayenne pepper, unit: to_taste, isOptional: true }
  steps:
    - Warm the milk with the cinnamon stick in a tall pot for 6 minutes, until it is about to simmer.
    - Break the chocolate into wedges, add it and stir for 4 minutes, until you feel no grit on the bottom.
    - Remove the cinnamon and add a pinch of cayenne if you want it.
    - Off the heat, spin a molinillo or whisk between your palms for 2 minutes to build a deep foam.
    - Pour at once, sharing out the foam, and add a cinnamon stick to each mug.
  servingTip: Dunk a concha in it, or pan de muerto at the start of November.
  info: Mexican table chocolate already contains sugar and cinnamon, and the cook is judged on the froth. Chili is mostly an addition made north of the border. In Oaxaca you would be asked whether you want it with milk or water.
  illustrationSpec:
    colors: ['#A36A45', '#744126']
    texture: creamy
    glaze: terracotta
    topping: foam
    toppingColor: '#CFA47F'
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: white-hot-chocolate
  name: White Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Hot, Sweet, Zero proof, Kid-friendly]
  glass: Glass mug
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: white chocolate, amount: 130, unit: g, note: Finely chopped }
    - { name: milk, amount: 840, unit: ml }
    - { name: vanilla extract, amount: 1, unit: tsp, note: Alcohol-free }
    - { name: salt, amount: 0.125, unit: tsp }
    - { name: whipped cream, amount: 80, unit: g, note: 'Unsweetened, to top', isOptional: true }
    - { name: raspberries, amount: 4, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Heat the milk with the salt to about 70°C (160°F) and take the pan off the stove, since white chocolate scorches easily.
    - Add the chocolate, wait 1 minute, then whisk until no yellow droplets float on the surface.
    - Add the vanilla and whisk hard for 30 seconds more, over low heat if it has cooled.
    - Pour into mugs and finish with the whipped cream and a raspberry.
  servingTip: Put something tart or bitter beside it, such as cranberry biscotti or dark chocolate thins.
  info: Read the wrapper for cocoa butter, because white baking chips made with palm oil melt into a waxy film. There is no added sugar here, and the salt is essential to keep it from cloying.
  illustrationSpec:
    colors: ['#FEF7E3', '#F5E5BE']
    texture: creamy
    topping: whipped-cream
    garnishes: [raspberry]
    effects: [steam]

- id: peppermint-hot-chocolate
  name: Peppermint Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Hot, Holiday, Zero proof, Kid-friendly]
  glass: Glass mug
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: dark chocolate, amount: 120, unit: g, note: Chopped }
    - { name: candy cane, amount: 40, unit: g, note: Plus whole ones to garnish }
    - { name: milk, amount: 900, unit: ml }
    - { name: cocoa powder, amount: 1, unit: tbsp }
    - { name: peppermint extract, amount: 0.125, unit: tsp, note: Alcohol-free, isOptional: true }
    - { name: whipped cream, amount: 100, unit: g, note: To top, isOptional: true }
  steps:
    - Crush the candy canes in a bag with a rolling pin and save a spoonful of the shards.
    - Stir the rest into the milk over medium heat for 6 minutes, until they melt and tint it pink.
    - Whisk in the cocoa and chocolate until smooth. Taste, and add the peppermint extract by drops if you want more chill.
    - Pour, top with the whipped cream and saved shards, and hook a whole candy cane on each mug.
  servingTip: Make it for a holiday movie night, or in January to use up the canes from the tree.
  info: The candy does the sweetening as well as the flavoring. If you reach for extract, be sure that it says peppermint, since bottles labeled mint often include spearmint and taste of toothpaste.
  illustrationSpec:
    colors: ['#875237', '#552D1C']
    texture: creamy
    topping: whipped-cream
    garnishes: [candy-cane]
    effects: [steam]

- id: chocolat-chaud
  name: Chocolat Chaud
  aliases: [French Hot Chocolate]
  sourceId: traditional
  tags: [Chocolate, Hot, Regional, Dessert, Zero proof]
  glass: Teacup
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: dark chocolate, amount: 170, unit: g, note: 'About 70% cacao, finely chopped' }
    - { name: whole milk, amount: 480, unit: ml }
    - { name: heavy cream, amount: 60, unit: ml }
    - { name: brown sugar, amount: 1, unit: tbsp }
    - { name: whipped cream, amount: 80, unit: g, note: To serve, isOptional: true }
  steps:
    - Bring the milk, cream and brown sugar just to a simmer in a heavy pan.
    - Off the heat, add the chocolate in three batches, whisking each one smooth.
    - Return it to low heat and let it barely bubble for 3 minutes, whisking, until it coats the spoon like satin.
    - Pour into a warmed serving pot and serve in small cups, with the whipped cream to spoon on.
  servingTip: Set it out as a Paris tearoom would, with a glass of cold water and a plain brioche.
  info: Nothing thickens it but the chocolate itself, so use a bar that you love. It becomes even smoother if you make it in the morning, chill it and reheat it gently at teatime.
  illustrationSpec:
    colors: ['#673A24', '#3E1F12']
    texture: creamy
    topping: whipped-cream
    effects: [steam]

- id: cioccolata-calda
  name: Cioccolata Calda
  aliases: [Italian Hot Chocolate]
  sourceId: traditional
  tags: [Chocolate, Hot, Dessert, Regional, Zero proof]
  glass: Coffee cup
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: dark chocolate, amount: 90, unit: g, note: Chopped }
    - { name: whole milk, amount: 600, unit: ml, note: Cold }
    - { name: cocoa powder, amount: 25, unit: g }
    - { name: cornstarch, amount: 16, unit: g }
    - { name: sugar, amount: 40, unit: g }
    - { name: ladyfingers, amount: 4, unit: piece, note: To serve, isOptional: true }
  steps:
    - Sift the cocoa and cornstarch into a cold pan, add the sugar and whisk in the milk little by little.
    - Stir over medium heat for about 5 minutes, until it suddenly thickens and gives a slow bubble.
    - Lower the heat, add the chocolate and stir for 1 minute, until glossy.
    - Pour into cups before a skin forms and serve each with a ladyfinger.
  servingTip: It needs a spoon, and is best in the late afternoon of a foggy day.
  info: Italian bars serve hot chocolate halfway to pudding. The starch has to start in cold milk and reach a bubble to do its work. It keeps thickening in the cup, so stop while it still pours easily.
  illustrationSpec:
    colors: ['#5A301D', '#34190F']
    texture: creamy
    garnishes: [ladyfinger]
    effects: [steam]

- id: champurrado
  name: Champurrado
  sourceId: traditional
  tags: [Chocolate, Hot, Regional, Holiday, Zero proof]
  glass: Mug
  servings: 6
  prepMinutes: 35
  ingredients:
    - { name: Mexican chocolate, amount: 120, unit: g, note: Chopped }
    - { name: masa harina, amount: 70, unit: g }
    - { name: milk, amount: 720, unit: ml }
    - { name: panela, amount: 70, unit: g }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Plus more to garnish }
    - { name: water, amount: 780, unit: ml }
    - { name: salt, unit: to_taste }
  steps:
    - Simmer half of the water with the panela and cinnamon stick for 8 minutes, until no hard lumps remain.
    - Add the milk and chocolate and stir until melted.
    - Whisk the masa harina and a pinch of salt into the remaining water, and pour it into the pot through a sieve.
    - Cook on medium-low for 15 minutes, scraping the bottom constantly, until as thick as heavy cream and no longer floury.
    - Ladle into mugs, add a fresh cinnamon stick to each and wait a few minutes, since it holds its heat much longer than cocoa.
  servingTip: Tamales are its partner, whether on a cold street corner at dawn or on Christmas Eve.
  info: Champurrado is the chocolate member of Mexico's atole family, with the warm taste of fresh tortillas behind the cacao. Cornmeal cannot replace masa harina, as it stays gritty. Thin leftovers with milk.
  illustrationSpec:
    colors: ['#AD7C58', '#845335']
    texture: creamy
    glaze: yellow
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: chocolate-santafereno
  name: Chocolate Santafereño
  sourceId: traditional
  tags: [Chocolate, Hot, Regional, Breakfast, Zero proof]
  glass: Coffee cup
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: unsweetened chocolate, amount: 60, unit: g }
    - { name: fresh cheese, amount: 120, unit: g, note: Cubed }
    - { name: milk, amount: 600, unit: ml }
    - { name: panela, amount: 60, unit: g, note: Grated }
    - { name: water, amount: 240, unit: ml }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: cloves, amount: 2, unit: piece }
  steps:
    - Melt the chocolate and panela in the water with the cinnamon and cloves, simmering for 4 minutes in a tall pot.
    - Add the milk and let it climb the pot, pulling it off the heat just before it spills. Let it rise twice more.
    - Pick out the spices and beat with a molinillo or whisk for 1 minute, until foamy.
    - Drop fresh cheese into each cup, pour the chocolate over and leave for 2 minutes to soften it.
  servingTip: Fish out the warm cheese with a spoon and eat it on an almojábana or an arepa.
  info: Named for Santa Fe, the old name of chilly Bogotá, this is taken at breakfast and at the afternoon snack. The mild, salty cheese does for chocolate what salt does for caramel. Low-moisture mozzarella is a good substitute.
  illustrationSpec:
    colors: ['#96603E', '#683B23']
    texture: creamy
    topping: foam
    toppingColor: '#C59B76'
    effects: [steam]

- id: submarino
  name: Submarino
  sourceId: traditional
  tags: [Chocolate, Hot, Regional, Zero proof, Kid-friendly]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: dark chocolate, amount: 30, unit: g, note: 'A slim bar, at room temperature' }
    - { name: whole milk, amount: 240, unit: ml }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Heat the milk to about 85°C (185°F), hotter than for coffee, because it has all the melting to do.
    - Pour it into a warmed heatproof glass and serve with the chocolate and a long spoon on the saucer.
    - Sink the bar, wait 30 seconds and stir until the milk turns brown, adding the sugar if you like.
  servingTip: Let everyone launch their own, with medialunas or churros on the table. The milk is scalding at first, so stir a child's yourself and let it cool.
  info: In the cafés of Buenos Aires the chocolate bar is the submarine, and some are molded in the shape of one. It never dissolves completely, and the soft wreck at the bottom is the best part.
  illustrationSpec:
    colors: ['#F7ECDA', '#C39A72', '#5C321D']
    texture: creamy
    effects: [steam]

- id: tsokolate
  name: Tsokolate
  sourceId: traditional
  tags: [Chocolate, Hot, Regional, Breakfast, Zero proof]
  glass: Teacup
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: unsweetened chocolate, amount: 80, unit: g, note: Philippine tablea }
    - { name: evaporated milk, amount: 240, unit: ml }
    - { name: dark brown sugar, amount: 60, unit: g, note: Muscovado if possible }
    - { name: water, amount: 480, unit: ml }
    - { name: peanut butter, amount: 1, unit: tbsp, isOptional: true }
  steps:
    - Bring the water to a boil, drop in the chocolate and simmer for 5 minutes, crushing the tablets as they soften.
    - Stir in the brown sugar and evaporated milk, with the peanut butter if you like, and heat for 3 minutes.
    - Pour into a narrow heatproof pitcher and twirl a wooden batirol or a whisk in it for 2 minutes, until thickened and bubbly.
    - Serve in small cups, swirling the pitcher between pours.
  servingTip: Have it with pandesal at breakfast, or with bibingka after a dawn Mass in December.
  info: Tablea is nothing but roasted, coarsely ground cacao, so the cup is smoky and slightly grainy by nature. Ground peanuts are the custom in Pampanga, while in the Visayas it is called sikwate and often has no milk.
  illustrationSpec:
    colors: ['#7B4829', '#4C2815']
    texture: creamy
    topping: foam
    toppingColor: '#AE7F58'
    effects: [steam]

- id: caribbean-cocoa-tea
  name: Caribbean Cocoa Tea
  sourceId: traditional
  tags: [Chocolate, Hot, Spiced, Regional, Zero proof]
  glass: Mug
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: unsweetened chocolate, amount: 60, unit: g, note: 'Cocoa stick, grated' }
    - { name: milk, amount: 300, unit: ml }
    - { name: bay leaves, amount: 2, unit: piece }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Plus more to garnish }
    - { name: lime, amount: 0.5, unit: piece, note: Peel only }
    - { name: sweetened condensed milk, amount: 90, unit: ml }
    - { name: cornstarch, amount: 1, unit: tbsp }
    - { name: water, amount: 720, unit: ml }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
  steps:
    - Boil the water with the bay leaves, cinnamon and lime peel for 5 minutes.
    - Add the grated chocolate and simmer for 12 minutes, until a sheen of cocoa butter covers the top.
    - Stir the cornstarch into the cold milk, pour it in with the condensed milk and simmer for 3 minutes, until slightly thickened.
    - Strain into mugs, grate nutmeg over them and add a cinnamon stick for stirring.
  servingTip: Serve it for a weekend breakfast with fried bakes and salt fish.
  info: There is no tea in it; in St. Lucia, Grenada and Dominica the word covers any hot morning drink. West Indian bay is spicier than the Mediterranean leaf, so add a couple of allspice berries if you want to come closer.
  illustrationSpec:
    colors: ['#9C6846', '#6D4128']
    texture: creamy
    glaze: light-blue
    dusting: nutmeg
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: slow-cooker-hot-chocolate
  name: Slow Cooker Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Hot, Holiday, Zero proof, Kid-friendly]
  glass: Glass mug
  servings: 14
  prepMinutes: 130
  ingredients:
    - { name: chocolate chips, amount: 340, unit: g, note: Semisweet or darker }
    - { name: milk, amount: 2000, unit: ml }
    - { name: sweetened condensed milk, amount: 240, unit: ml }
    - { name: heavy cream, amount: 360, unit: ml }
    - { name: cocoa powder, amount: 25, unit: g }
    - { name: vanilla extract, amount: 2, unit: tsp, note: Alcohol-free }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: marshmallows, amount: 140, unit: g, note: To top, isOptional: true }
    - { name: sprinkles, unit: to_taste, note: To top, isOptional: true }
  steps:
    - Work the cocoa and salt into the condensed milk in the slow cooker until it looks like frosting.
    - Whisk in the cream and milk and add the chocolate chips.
    - Cover and cook on low for 2 hours, until it reaches 70°C (160°F). Whisk along the bottom a few times so that the chips do not scorch.
    - Add the vanilla, whisk until uniform and switch to warm, which should hold it above 60°C (140°F).
    - Let guests ladle their own and top it with marshmallows and sprinkles.
  servingTip: Build a toppings bar around the pot, and give it a stir whenever you pass.
  info: This frees the stove and stays ready for three hours or so. Condensed milk helps keep the chocolate from separating over that time. It gets richer as it sits, so have extra milk on hand for late arrivals.
  illustrationSpec:
    colors: ['#93603F', '#643922']
    texture: creamy
    topping: marshmallows
    dusting: sprinkles
    effects: [steam]

- id: frozen-hot-chocolate
  name: Frozen Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Frozen, Dessert, Zero proof, Kid-friendly]
  glass: Margarita
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: dark chocolate, amount: 100, unit: g, note: 'Chopped, plus shavings to garnish' }
    - { name: milk, amount: 420, unit: ml, note: Cold }
    - { name: cocoa powder, amount: 2, unit: tbsp }
    - { name: milk powder, amount: 30, unit: g }
    - { name: sugar, amount: 55, unit: g }
    - { name: ice, amount: 480, unit: g }
    - { name: whipped cream, amount: 100, unit: g, note: To top, isOptional: true }
  steps:
    - Heat a third of the milk with the cocoa, milk powder and sugar until steaming, then stir in the chocolate to make a sauce.
    - Whisk in the rest of the milk and cool for 20 minutes, so that the chocolate does not harden into grit later.
    - Blend with the ice for 40 seconds, to the texture of a frozen daiquiri.
    - Pour into wide goblets and heap with the whipped cream and chocolate shavings.
  servingTip: Serve it as a birthday dessert with two straws and a spoon per glass.
  info: The New York restaurant Serendipity 3 made this contradiction famous. It has no ice cream, so it is lighter and more chocolaty than a shake, and milk powder gives it the taste of a cocoa packet in the best way.
  illustrationSpec:
    colors: ['#A87856', '#794A2F']
    texture: frozen
    topping: whipped-cream
    dusting: chocolate
    effects: [straw]

- id: vegan-hot-chocolate
  name: Vegan Hot Chocolate
  sourceId: original
  tags: [Chocolate, Hot, Plant-based, Zero proof, Kid-friendly]
  glass: Mug
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: unsweetened chocolate, amount: 70, unit: g, note: Chopped }
    - { name: oat milk, amount: 720, unit: ml }
    - { name: coconut milk, amount: 210, unit: ml }
    - { name: cocoa powder, amount: 2, unit: tbsp }
    - { name: maple syrup, amount: 75, unit: ml }
    - { name: salt, unit: to_taste }
    - {
        name: shredded coconut,
        amount: 1,
        unit: tbsp,
        note: 'Toasted, to garnish',
        isOptional: true,
      }
  steps:
    - Whisk the cocoa, maple syrup and a pinch of salt into the coconut milk and simmer for 1 minute.
    - Turn the heat to low and stir in the chocolate until melted.
    - Add the oat milk and warm for 4 minutes, to about 65°C (150°F); boiling makes it gluey.
    - Froth with a whisk, pour into mugs and sprinkle with the toasted coconut.
  servingTip: Make this one pot for a mixed crowd, and remember that ordinary marshmallows contain gelatin.
  info: Oat milk has the right gentle sweetness but too little fat, which the coconut milk puts back. Unsweetened chocolate is pure cacao, whereas many dark bars include milk fat.
  illustrationSpec:
    colors: ['#85533A', '#56301E']
    texture: creamy
    glaze: teal
    topping: foam
    toppingColor: '#BD9470'
    dusting: coconut
    effects: [steam]

- id: spiked-hot-chocolate
  name: Spiked Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Hot, Spiked, After dinner, Winter]
  glass: Glass mug
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: dark chocolate, amount: 140, unit: g, note: Chopped }
    - { name: dark rum, amount: 150, unit: ml }
    - { name: milk, amount: 720, unit: ml }
    - { name: brown sugar, amount: 2, unit: tbsp }
    - { name: orange, amount: 0.5, unit: piece, note: 'Peel only, plus twists to garnish' }
    - { name: whipped cream, amount: 100, unit: g }
    - { name: cocoa powder, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Heat the milk with the brown sugar and orange peel for 6 minutes, until steaming, and discard the peel.
    - Add the chocolate and whisk over low heat for 2 minutes, until it is one even color.
    - Divide the rum among warmed mugs, pour the chocolate over it and stir.
    - Cover with the whipped cream, dust with cocoa and add an orange twist.
  servingTip: Since the rum goes in the mugs, the same pan can serve children and drivers at a bonfire.
  info: On Germany's North Sea coast, cocoa with rum goes by the name Tote Tante, or dead aunt. The cream is a lid that keeps hot alcohol fumes out of your nose. Bourbon and brandy work in the same amount.
  illustrationSpec:
    colors: ['#7F4A2D', '#4F2816']
    texture: creamy
    topping: whipped-cream
    dusting: cocoa
    garnishes: [orange-twist]
    effects: [steam]

- id: verte-chaud
  name: Verte Chaud
  sourceId: traditional
  tags: [Chocolate, Hot, Spiked, Herbal, After dinner]
  glass: Irish coffee glass
  servings: 4
  prepMinutes: 12
  ingredients:
    - { name: green Chartreuse, amount: 120, unit: ml }
    - { name: dark chocolate, amount: 120, unit: g, note: 'Bittersweet, chopped' }
    - { name: milk, amount: 600, unit: ml }
    - { name: heavy cream, amount: 120, unit: ml, note: Cold }
    - { name: mint, amount: 4, unit: piece, note: 'Small sprigs, to garnish', isOptional: true }
  steps:
    - Whisk the cream for 1 minute, until thickened but still pourable, and keep it cold.
    - Scald the milk, add the chocolate and whisk on low heat for 3 minutes, until smooth.
    - Remove from the stove, stir in the Chartreuse and pour into heatproof glasses.
    - Float the cream over the back of a spoon and garnish with the mint.
  servingTip: Drink it through the cold cream as soon as your ski boots are off.
  info: Resorts in the French Alps, near where the liqueur is made, also list it as Green Chaud. The herbs act like a more complicated mint. Chartreuse is both sweet and very strong, so the chocolate needs no sugar.
  illustrationSpec:
    colors: ['#74452B', '#472515']
    texture: creamy
    topping: cream
    garnishes: [mint]
    effects: [steam]

- id: salted-caramel-hot-chocolate
  name: Salted Caramel Hot Chocolate
  sourceId: traditional
  tags: [Chocolate, Hot, Dessert, Zero proof, Kid-friendly]
  glass: Glass mug
  servings: 4
  prepMinutes: 20
  ingredients:
    - { name: dark chocolate, amount: 100, unit: g, note: Chopped }
    - { name: milk, amount: 780, unit: ml }
    - { name: sugar, amount: 80, unit: g }
    - { name: heavy cream, amount: 120, unit: ml, note: Warmed }
    - { name: coarse salt, amount: 0.5, unit: tsp, note: Flaky }
    - { name: whipped cream, amount: 100, unit: g, note: To top, isOptional: true }
    - { name: caramel sauce, amount: 4, unit: tsp, note: To drizzle, isOptional: true }
  steps:
    - Spread the sugar in a deep pan and melt it over medium heat for 6 minutes, swirling, until dark amber.
    - Off the heat, pour in the warm cream slowly and stand clear of the steam, as caramel burns badly.
    - Add the milk and most of the salt and stir over the heat for 5 minutes, until every hard lump has dissolved.
    - Whisk in the chocolate and pour into mugs.
    - Finish with the whipped cream, a thread of caramel sauce and the last flakes of salt.
  servingTip: Serve it in place of dessert, with pretzel rods for stirring.
  info: Sauce from a jar disappears behind chocolate, while sugar cooked to the edge of bitterness holds its own. If you have only fine salt, use half as much.
  illustrationSpec:
    colors: ['#A56B3C', '#6F3E1F']
    texture: creamy
    topping: whipped-cream
    drizzle: caramel
    effects: [steam]

- id: peruvian-chocolatada
  name: Peruvian Chocolatada
  sourceId: traditional
  tags: [Chocolate, Hot, Holiday, Regional, Zero proof]
  glass: Mug
  servings: 8
  prepMinutes: 30
  ingredients:
    - { name: unsweetened chocolate, amount: 120, unit: g, note: A Cusco drinking bar if possible }
    - { name: evaporated milk, amount: 710, unit: ml }
    - { name: cloves, amount: 6, unit: piece }
    - { name: cinnamon stick, amount: 2, unit: piece, note: Plus more to garnish }
    - { name: sugar, amount: 130, unit: g }
    - { name: water, amount: 1200, unit: ml }
    - { name: butter, amount: 15, unit: g }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Boil the cloves and cinnamon sticks in the water for 10 minutes, until it is reddish brown, then scoop them out.
    - Break in the chocolate, add the sugar and simmer for 8 minutes, stirring with a wooden spoon.
    - Pour in the evaporated milk and heat for 5 minutes without letting it boil over.
    - Stir in the butter for shine, ladle into mugs and finish with ground cinnamon and a fresh stick.
  servingTip: Serve it near midnight on Christmas Eve with thick slices of buttered panetón.
  info: Peruvians drink hot chocolate at Christmas even though it is summer in Lima. A chocolatada is also the December gathering at which neighbors make it by the vat and hand it out to children with toys.
  illustrationSpec:
    colors: ['#9E6A48', '#70422A']
    texture: creamy
    dusting: cinnamon
    garnishes: [cinnamon-stick]
    effects: [steam]
