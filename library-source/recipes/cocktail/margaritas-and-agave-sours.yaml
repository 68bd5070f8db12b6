- id: margarita
  name: Margarita
  sourceId: iba
  tags: [Classic, Sour, Citrus]
  glass: Margarita
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tequila, amount: 50, unit: ml, note: 'Blanco, made only from agave' }
    - { name: triple sec, amount: 20, unit: ml }
    - { name: lime juice, amount: 15, unit: ml, note: Freshly squeezed }
    - { name: ice, unit: to_taste }
    - { name: coarse salt, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, for the rim', isOptional: true }
  steps:
    - Run the lime wedge around half of the outside rim of a chilled glass and press that side into the salt. Tap off any loose grains.
    - Shake the tequila, triple sec and lime juice with ice for 12 seconds, until the shaker stings your fingers.
    - Strain into the glass without splashing the salt, and put the wedge on the bare side.
  servingTip: Salting half the rim lets you choose with every sip, which is welcome when there are chips and guacamole too.
  info: Margarita is Spanish for daisy, an old family of sours sweetened with liqueur. These proportions are dry and put the tequila in front, so avoid any bottle that does not say 100% agave.
  illustrationSpec:
    colors: ['#F1F6D2', '#D9E8A2']
    texture: cloudy
    rim: salt
    garnishes: [lime-wedge]

- id: tommys-margarita
  name: Tommy's Margarita
  sourceId: iba
  tags: [Modern classic, Sour, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: reposado tequila, amount: 60, unit: ml }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: agave syrup, amount: 30, unit: ml, note: Measured after thinning }
    - { name: water, unit: to_taste, note: To thin the syrup }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Mix some bottled agave syrup half and half with water and measure from that mixture. At full strength it would make the drink far too sweet.
    - Shake the thinned syrup, tequila and lime juice with ice for 10 seconds.
    - Strain over fresh ice in a rocks glass and tuck in the lime wheel.
  servingTip: Leave the rim unsalted and serve it next to cochinita pibil or carnitas.
  info: Julio Bermejo dropped the orange liqueur from the Margarita at Tommy's, his family's restaurant in San Francisco. Sweetening with the plant that tequila comes from makes this the best version for showing off a good bottle.
  illustrationSpec:
    colors: ['#F5F0C0', '#E3D98A']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wheel]

- id: naked-and-famous
  name: Naked and Famous
  sourceId: iba
  tags: [Modern classic, Sour, Smoky, Herbal]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: mezcal, amount: 22.5, unit: ml }
    - { name: yellow Chartreuse, amount: 22.5, unit: ml }
    - { name: Aperol, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Pour the mezcal, Chartreuse, Aperol and lime juice into a shaker. Be sure the Chartreuse is the yellow one, as green would bury the Aperol.
    - Add ice and shake sharply for 12 seconds.
    - Strain through a tea strainer into a cold coupe to keep ice chips out, and add the lime wheel if you want a garnish.
  servingTip: Equal parts are easy to double, so shake two at once and share a plate of grilled corn.
  info: Joaquín Simó made this at Death & Co in New York as a cross between the Last Word and the Paper Plane. Reach for your smokiest mezcal, since a small measure has to stand up to two liqueurs.
  illustrationSpec:
    colors: ['#FBB074', '#F4803F']
    texture: cloudy
    garnishes: [lime-wheel]

- id: illegal
  name: Illegal
  sourceId: iba
  tags: [Modern classic, Sour, Smoky, Spiced]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: mezcal, amount: 30, unit: ml, note: Espadín }
    - { name: overproof rum, amount: 15, unit: ml, note: White Jamaican }
    - { name: falernum, amount: 15, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: maraschino liqueur, amount: 1, unit: tsp }
    - { name: egg white, amount: 3, unit: dash, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Start with the lime juice, syrup, maraschino and falernum in a shaker, then add the mezcal and overproof rum.
    - If you are using the egg white, beat it with a fork so that it will drip, and add it.
    - Shake with ice for 15 seconds, hard enough to tame the rum and leave a thin froth.
    - Strain into a chilled stemmed glass and finish with the lime twist.
  servingTip: It is also good over ice in a clay cup, with tacos al pastor on the side.
  info: Smoky mezcal and the ripe banana funk of Jamaican rum meet over the clove and ginger of falernum. The trace of egg white only smooths the texture, so leave it out or use pasteurized if raw egg is a concern.
  illustrationSpec:
    colors: ['#F6F6DC', '#E5E7AE']
    texture: cloudy
    garnishes: [lime-twist]

- id: frozen-margarita
  name: Frozen Margarita
  sourceId: traditional
  tags: [Frozen, Sour, Citrus, Summer]
  glass: Margarita
  servings: 2
  prepMinutes: 7
  ingredients:
    - { name: tequila, amount: 120, unit: ml, note: 'Blanco, from the freezer' }
    - { name: lime juice, amount: 60, unit: ml }
    - { name: triple sec, amount: 45, unit: ml }
    - { name: agave syrup, amount: 30, unit: ml }
    - { name: ice, amount: 320, unit: g }
    - { name: coarse salt, unit: to_taste, note: For the rims, isOptional: true }
    - { name: lime, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Wet the rims of the glasses with a lime wheel, dip them in the salt and keep them in the freezer while you work.
    - Pulse the tequila, lime juice, triple sec and agave in a blender to dissolve the syrup.
    - Add the ice, start on low and climb to high. Blend for about 25 seconds, until smooth, and no longer, since the blades warm the mix.
    - Divide the slush between the glasses and stand a lime wheel in each.
  servingTip: This is the one for queso, sizzling fajitas and a patio in August.
  info: Dallas restaurateur Mariano Martinez made it famous in 1971 with a converted soft-serve machine that now belongs to the Smithsonian. At home, cold tequila melts less of the ice and keeps the slush thick.
  illustrationSpec:
    colors: ['#EEF7D4', '#CDE69A']
    texture: frozen
    rim: salt
    garnishes: [lime-wheel]
    effects: [straw]

- id: spicy-margarita
  name: Spicy Margarita
  aliases: [Jalapeño Margarita]
  sourceId: traditional
  tags: [Spicy, Sour, Modern classic, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tequila, amount: 60, unit: ml, note: Blanco }
    - { name: jalapeño, amount: 3, unit: slice, note: Seeded for less heat }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: triple sec, amount: 15, unit: ml }
    - { name: agave syrup, amount: 2, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, for the rim', isOptional: true }
  steps:
    - Moisten the lip of a rocks glass with the lime wedge, coat it in chili-lime seasoning and fill the glass with ice.
    - Save a jalapeño slice for the top and bruise the others with the tequila in a shaker.
    - Taste a drop. If you want more heat, let it stand for 1 minute before you go on.
    - Add the lime juice, triple sec, agave and more ice, and shake for 12 seconds.
    - Fine-strain into the glass so that no seeds get through, then garnish with the saved slice and the wedge.
  servingTip: Pair it with something cooling, such as fish tacos with crema and avocado.
  info: Fresh jalapeño brings out the green, peppery side of tequila, but one can be several times hotter than the next. Wash your hands after slicing it and keep them away from your eyes.
  illustrationSpec:
    colors: ['#EBF3C0', '#C8DE84']
    texture: cloudy
    ice: cubed
    rim: chili
    garnishes: [green-chili, lime-wedge]

- id: strawberry-margarita
  name: Strawberry Margarita
  sourceId: traditional
  tags: [Berry, Sour, Fruity, Summer]
  glass: Rocks
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: tequila, amount: 60, unit: ml, note: Blanco }
    - { name: strawberries, amount: 70, unit: g, note: 'Ripe, hulled and quartered' }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: triple sec, amount: 15, unit: ml }
    - { name: agave syrup, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: sugar, unit: to_taste, note: For the rim, isOptional: true }
    - { name: strawberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Rub a cut piece of strawberry around the rim of a rocks glass and dip it in the sugar, which will turn pink.
    - Crush the quartered strawberries with the agave in a shaker until they look like loose jam.
    - Add the tequila, lime juice, triple sec and ice, and shake for 15 seconds.
    - Strain through a sieve over fresh ice in the glass, stirring the pulp with a spoon to help it through.
    - Garnish with the whole strawberry.
  servingTip: Save it for early summer, when market berries are red all the way through, and serve it with grilled chicken.
  info: Muddled fruit on the rocks tastes brighter and less sugary than the slushy kind. Out of season, thawed frozen strawberries and their juice will beat pale fresh ones.
  illustrationSpec:
    colors: ['#F98A8C', '#E8434F']
    texture: cloudy
    ice: cubed
    rim: sugar
    garnishes: [strawberry]

- id: cadillac-margarita
  name: Cadillac Margarita
  sourceId: traditional
  tags: [Sour, Citrus, Modern classic]
  glass: Margarita
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: reposado tequila, amount: 45, unit: ml }
    - { name: Grand Marnier, amount: 22.5, unit: ml }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: agave syrup, amount: 2, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: coarse salt, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Dampen the edge of a margarita glass with the lime wheel, give it a narrow band of salt and load it with ice.
    - Shake the tequila, lime juice and agave with more ice for 10 seconds and strain into the glass.
    - Trickle the Grand Marnier over the back of a spoon onto the ice, and leave it unstirred.
    - Set the lime wheel on the rim.
  servingTip: For a bit of ceremony, bring the Grand Marnier in a shot glass and pour it at the table, with carne asada to follow.
  info: Cadillac here just means top shelf. Barrel-rested tequila and a cognac-based orange liqueur add vanilla and oak, and pouring the liqueur last makes the drink change a little from sip to sip.
  illustrationSpec:
    colors: ['#F0B85A', '#F1E09A', '#E6E39C']
    texture: cloudy
    ice: cubed
    rim: salt
    garnishes: [lime-wheel]

- id: mezcalita
  name: Mezcalita
  aliases: [Mezcal Margarita]
  sourceId: traditional
  tags: [Smoky, Sour, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: mezcal, amount: 45, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: triple sec, amount: 15, unit: ml }
    - { name: orange juice, amount: 22.5, unit: ml }
    - { name: agave syrup, amount: 1, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Wipe the orange wedge around the top of a rocks glass, then press both the glass and the wedge into the chili-lime seasoning.
    - Shake the mezcal, lime juice, triple sec, orange juice and agave with ice for 10 seconds.
    - Put fresh ice in the glass, strain the drink over it and balance the seasoned wedge on top.
  servingTip: Bite the orange between sips, the way mezcal is taken in Oaxaca.
  info: Agave for mezcal is roasted in earth pits, and that smoke runs right through this Margarita. A little orange juice softens it; if it is still too much, replace half of the mezcal with tequila.
  illustrationSpec:
    colors: ['#FCEBA8', '#F6CE68']
    texture: cloudy
    ice: cubed
    rim: chili
    garnishes: [orange-wedge]

- id: siesta
  name: Siesta
  sourceId: traditional
  tags: [Modern classic, Sour, Bitter, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: tequila, amount: 60, unit: ml, note: Blanco }
    - { name: Campari, amount: 15, unit: ml }
    - { name: grapefruit juice, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Take a wide twist from the grapefruit with a vegetable peeler, leaving the white pith behind.
    - Put the tequila, Campari, grapefruit juice, lime juice and syrup in a shaker with ice and shake for 12 seconds.
    - Fine-strain into a chilled coupe.
    - Fold the twist skin side down over the drink until it sprays, then rest it on the rim.
  servingTip: Pour it late in the afternoon with toasted pumpkin seeds or sticks of jicama.
  info: New York bartender Katie Stipe modeled this on the Hemingway Daiquiri in 2006. The Campari reads as extra grapefruit, which makes it a gentle introduction to bitter drinks.
  illustrationSpec:
    colors: ['#FAA38E', '#EF6659']
    texture: cloudy
    garnishes: [grapefruit-twist]

- id: division-bell
  name: Division Bell
  sourceId: traditional
  tags: [Modern classic, Sour, Smoky, Bitter]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: mezcal, amount: 30, unit: ml }
    - { name: Aperol, amount: 22.5, unit: ml }
    - { name: maraschino liqueur, amount: 15, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Add the mezcal, Aperol and lime juice to a shaker, then the maraschino, erring on the scant side.
    - Shake with ice for 12 seconds and strain into a Nick and Nora glass from the freezer.
    - Squeeze the grapefruit twist over the top and stroke it around the rim. Its oil ties the smoke to the Aperol.
  servingTip: Try it with chorizo and melted cheese, where its tartness clears the richness.
  info: Phil Ward created this for Mayahuel, his agave bar in New York, and named it after the Pink Floyd album. It follows the pattern of a Last Word, with bitter orange where the herbs would be.
  illustrationSpec:
    colors: ['#FA9D72', '#EE6A45']
    texture: cloudy
    garnishes: [grapefruit-twist]

- id: matador
  name: Matador
  aliases: [Tequila Matador]
  sourceId: traditional
  tags: [Tropical, Sour, Fruity]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: tequila, amount: 45, unit: ml }
    - { name: pineapple juice, amount: 90, unit: ml, note: Unsweetened }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: pineapple, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Pour the tequila, pineapple juice and lime juice into a shaker only half full of ice, leaving room for foam.
    - Shake in long strokes for 15 seconds.
    - Strain over fresh ice in a rocks glass, tipping out the last of the froth, and add the pineapple wedge.
  servingTip: It is light enough for a late breakfast of huevos rancheros.
  info: Pineapple does all the sweetening, so there is no syrup to make or liqueur to buy. The result is softer and lower in alcohol than a Margarita, and reposado tequila gives it a hint of caramel.
  illustrationSpec:
    colors: ['#FCEE9E', '#F6D44E']
    texture: cloudy
    ice: cubed
    topping: foam
    toppingColor: '#FFF9DE'
    garnishes: [pineapple]

- id: mango-margarita
  name: Mango Margarita
  sourceId: traditional
  tags: [Frozen, Tropical, Sour, Spicy]
  glass: Margarita
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: tequila, amount: 45, unit: ml, note: Blanco }
    - { name: mango, amount: 130, unit: g, note: Frozen chunks }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: triple sec, amount: 22.5, unit: ml }
    - { name: agave syrup, amount: 2, unit: tsp }
    - { name: ice, amount: 70, unit: g }
    - { name: chili-lime seasoning, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, for the rim', isOptional: true }
  steps:
    - Let the mango soften for 3 minutes in the blender jar with the tequila, lime juice, triple sec and agave.
    - Meanwhile, wet a wide band of the glass with the lime wedge and coat it thickly in chili-lime seasoning.
    - Add the ice to the jar and blend for 40 seconds, until glossy and free of fibers.
    - Pour into the glass, sprinkle a little more seasoning over the top and add the wedge.
  servingTip: Give it a spoon as well as a straw, because it starts out nearly as thick as sorbet.
  info: Mango with chili, salt and lime is a Mexican street snack, and the rim keeps this from tasting like a smoothie. If you freeze your own fruit, small yellow Ataulfo mangoes are the least stringy.
  illustrationSpec:
    colors: ['#FFD45C', '#FBA92C']
    texture: frozen
    rim: chili
    garnishes: [lime-wedge]
    effects: [straw]

- id: coconut-margarita
  name: Coconut Margarita
  sourceId: traditional
  tags: [Tropical, Sour, Creamy]
  glass: Rocks
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: tequila, amount: 60, unit: ml, note: Blanco }
    - { name: cream of coconut, amount: 37.5, unit: ml, note: Stirred smooth }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: triple sec, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: shredded coconut, amount: 1, unit: tbsp, note: For the rim, isOptional: true }
    - { name: salt, unit: to_taste, note: For the rim, isOptional: true }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Toast the shredded coconut in a dry pan over medium heat for 2 minutes, until golden, then crumble it on a saucer with a little salt.
    - Smear a trace of the cream of coconut around the rim of a rocks glass and press it into the crumbs.
    - Shake the tequila, lime juice, triple sec and remaining cream of coconut with ice for 20 seconds, until evenly white.
    - Strain into the glass over fresh ice and garnish with the lime wheel.
  servingTip: Its richness calms hot food, so put it next to shrimp in a fiery chili sauce.
  info: Use sweetened cream of coconut, the kind sold for Piña Coladas, since plain coconut cream would leave the drink sour. If the can has separated, stand it in warm water until the fat melts back in.
  illustrationSpec:
    colors: ['#FDFCF4', '#F0F0D8']
    texture: creamy
    ice: cubed
    rim: crumbs
    garnishes: [lime-wheel]

- id: mexican-martini
  name: Mexican Martini
  sourceId: traditional
  tags: [Sour, Savory, Regional, Citrus]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: reposado tequila, amount: 60, unit: ml }
    - { name: triple sec, amount: 30, unit: ml }
    - { name: olive brine, amount: 15, unit: ml }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: orange juice, amount: 15, unit: ml }
    - { name: agave syrup, amount: 1, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: coarse salt, unit: to_taste, note: For the rim, isOptional: true }
    - { name: green olives, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Touch the rim of a martini glass with a little of the lime juice and salt it sparingly, as the drink is already briny.
    - Shake the tequila, triple sec, olive brine, orange juice, agave and the rest of the lime juice with ice for 15 seconds.
    - Thread the olives on a pick, lay it in the glass and strain the drink over them.
  servingTip: Austin bars pour a small glass and leave the shaker on the table for topping up, usually next to the nachos.
  info: Austin's own cocktail is a large Margarita crossed with a Dirty Martini. The brine makes the citrus taste fuller rather than simply salty, and jalapeño-stuffed olives are the local choice.
  illustrationSpec:
    colors: ['#F0EDB6', '#D8D57E']
    texture: cloudy
    rim: salt
    garnishes: [olive]
