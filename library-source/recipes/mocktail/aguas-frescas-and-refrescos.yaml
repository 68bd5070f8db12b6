- id: horchata
  name: Horchata
  aliases: [Agua de Horchata, Horchata de Arroz]
  sourceId: traditional
  tags: [Agua fresca, Classic, Creamy, Spiced, Kid-friendly]
  glass: Tumbler
  servings: 6
  prepMinutes: 500
  ingredients:
    - { name: rice, amount: 190, unit: g, note: 'Long-grain white, uncooked' }
    - { name: cinnamon stick, amount: 6, unit: g, note: 'The soft Ceylon kind, crumbled' }
    - { name: milk, amount: 360, unit: ml }
    - { name: sugar, amount: 120, unit: g }
    - { name: water, amount: 1200, unit: ml }
    - { name: vanilla extract, amount: 1, unit: tsp, note: Alcohol-free, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Rinse the rice and soak it with the cinnamon stick in half of the water for 8 hours in the refrigerator.
    - When a grain crumbles between your fingers, blend it all, soaking water included, for 3 minutes.
    - Strain through a damp cloth into a pitcher. A sieve alone lets chalky grit through.
    - Stir in the sugar, milk, vanilla and remaining water.
    - Stir again just before pouring it over ice, and dust with ground cinnamon.
  servingTip: Nothing calms a fierce salsa faster, which is why so many taquerias keep a barrel of it.
  info: Mexico's rice drink tastes like a thin, cold rice pudding. Many cooks use no milk at all, so replace it with more water if you prefer. Keep it refrigerated and drink it within two days.
  illustrationSpec:
    colors: ['#FDF8EE', '#EFE0C8']
    texture: creamy
    ice: cubed
    dusting: cinnamon
    effects: [straw]

- id: agua-de-jamaica
  name: Agua de Jamaica
  aliases: [Hibiscus Agua Fresca]
  sourceId: traditional
  tags: [Agua fresca, Floral, Sour, Make ahead, Kid-friendly]
  glass: Pitcher
  servings: 6
  prepMinutes: 100
  ingredients:
    - { name: dried hibiscus, amount: 40, unit: g }
    - { name: sugar, amount: 120, unit: g }
    - { name: water, amount: 1680, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 6, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Rinse the hibiscus quickly in a colander, since it often carries sand.
    - Simmer it in half of the water for 5 minutes, then cover and steep for 20 minutes, until almost black.
    - Strain into a pitcher, holding back the last gritty spoonful, and dissolve the sugar in it.
    - Add the rest of the water, cold, and chill for 60 minutes. Serve over ice with the lime slices.
  servingTip: Its cranberry-like tartness is welcome with rich food such as quesadillas or birria.
  info: Say it "ha-MY-ka." In Mexico the spent flowers are often fried with onion for a taco filling. The liquid stains wood and plastic, so work with glass and steel.
  illustrationSpec:
    colors: ['#D22D55', '#870D30']
    texture: clear
    ice: cubed
    garnishes: [lime-wheel]

- id: agua-de-tamarindo
  name: Agua de Tamarindo
  aliases: [Tamarind Agua Fresca]
  sourceId: traditional
  tags: [Agua fresca, Sour, Tropical, Regional, Kid-friendly]
  glass: Jar
  servings: 4
  prepMinutes: 50
  ingredients:
    - { name: tamarind paste, amount: 100, unit: g, note: Unsalted pulp }
    - { name: sugar, amount: 90, unit: g }
    - { name: hot water, amount: 300, unit: ml }
    - { name: water, amount: 840, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 4, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Cover the tamarind paste and sugar with the hot water and leave for 15 minutes to soften.
    - Mash it to a smooth slurry and rub it through a sieve, leaving any fibers and bits of seed behind.
    - Thin with the cold water and refrigerate for 30 minutes.
    - Stir up the pulp from the bottom, ladle over ice and offer the lime wedges.
  servingTip: Serve it with a torta or grilled corn, and leave a spoon in the jar because it settles quickly.
  info: Tamarind tastes like dates with the sourness of lemon. To start from pods, shell twice the weight and simmer them for 10 minutes first; with a black, tarry concentrate, use half as much.
  illustrationSpec:
    colors: ['#D69A58', '#A25D28']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]
    effects: [straw]

- id: agua-de-sandia
  name: Agua de Sandía
  aliases: [Watermelon Agua Fresca]
  sourceId: traditional
  tags: [Agua fresca, Fruity, Refreshing, Summer, Kid-friendly]
  glass: Can glass
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: watermelon, amount: 750, unit: g, note: 'Cold cubes, plus small wedges to garnish' }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: sugar, amount: 30, unit: g }
    - { name: water, amount: 480, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Stir the sugar into the water and lime juice in a pitcher until it disappears.
    - Blend the watermelon on low for only 15 seconds, so that it liquefies while any seeds stay whole.
    - Pour it through a coarse strainer into the pitcher, letting some of the pulp through.
    - Stir, serve over ice and sit a wedge of watermelon on each glass.
  servingTip: Make it on the day of the cookout, since watermelon tastes stale by the next morning.
  info: An agua fresca should be lighter than juice, something to drink by the big glassful. A melon with a deep yellow patch on its underside may need no sugar at all.
  illustrationSpec:
    colors: ['#FD9A9A', '#F2505F']
    texture: cloudy
    ice: cubed
    garnishes: [watermelon]
    effects: [straw]

- id: agua-de-melon
  name: Agua de Melón
  aliases: [Cantaloupe Agua Fresca]
  sourceId: traditional
  tags: [Agua fresca, Fruity, Summer, Breakfast, Kid-friendly]
  glass: Tumbler
  servings: 4
  prepMinutes: 40
  ingredients:
    - { name: cantaloupe, amount: 600, unit: g, note: 'Flesh and seeds, plus slivers to garnish' }
    - { name: sugar, amount: 45, unit: g }
    - { name: water, amount: 660, unit: ml, note: Cold }
    - { name: lime juice, amount: 15, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Scrub the cantaloupe before you cut it, as the netted rind holds dirt and bacteria.
    - Blend the seeds and their stringy pulp with half of the water for 1 minute, and strain this milk finely into a pitcher.
    - Blend the flesh with the sugar and remaining water for 30 seconds and add it as it is.
    - Chill for 30 minutes, sharpen with the lime juice if it needs it, and pour over ice. Garnish with melon.
  servingTip: It is gentle enough for breakfast, alongside chilaquiles or huevos rancheros.
  info: Grinding the seeds is an old Mexican habit that gives the drink a faintly nutty creaminess. Choose a melon that you can smell through its skin.
  illustrationSpec:
    colors: ['#FED3A0', '#FBA75F']
    texture: cloudy
    ice: cubed
    garnishes: [melon]
    effects: [straw]

- id: agua-de-pina
  name: Agua de Piña
  aliases: [Pineapple Agua Fresca]
  sourceId: traditional
  tags: [Agua fresca, Tropical, Refreshing, Kid-friendly]
  glass: Pitcher
  servings: 6
  prepMinutes: 25
  ingredients:
    - {
        name: pineapple,
        amount: 700,
        unit: g,
        note: 'Chopped with its core, plus wedges to garnish',
      }
    - { name: sugar, amount: 70, unit: g }
    - { name: water, amount: 1080, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 3, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Blend the pineapple and sugar with enough of the water to cover them for 1 minute.
    - Work it through a sieve into a pitcher, then pour the rest of the water through the fibers to rinse them.
    - Let it stand for 10 minutes and spoon off the thick foam that rises.
    - Add ice and the mint, and serve with pineapple wedges.
  servingTip: Put the pitcher in the middle of the table with cochinita pibil or grilled fish.
  info: Pineapple gets no sweeter after picking, so taste a piece from the top end and adjust the sugar to it. The core is too tough to eat but has plenty of juice to give.
  illustrationSpec:
    colors: ['#FFF3A8', '#FADB55']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple, mint]

- id: agua-de-cebada
  name: Agua de Cebada
  sourceId: traditional
  tags: [Agua fresca, Creamy, Spiced, Regional, Kid-friendly]
  glass: Highball
  servings: 6
  prepMinutes: 95
  ingredients:
    - { name: pearl barley, amount: 80, unit: g }
    - { name: evaporated milk, amount: 240, unit: ml }
    - { name: ground cinnamon, amount: 1, unit: tsp }
    - { name: sugar, amount: 110, unit: g }
    - { name: vanilla extract, amount: 2, unit: tsp, note: Alcohol-free }
    - { name: water, amount: 1200, unit: ml, note: Cold }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: cinnamon stick, amount: 6, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the barley in a dry skillet over medium heat for 12 minutes, until it is golden brown and a grain crunches easily.
    - Let it cool for 10 minutes, then grind it as fine as flour in a spice mill.
    - Blend the powder with the sugar, ground cinnamon, a pinch of salt and half of the water for 1 minute.
    - Add the remaining water, the evaporated milk and the vanilla. Refrigerate for 60 minutes, then pour through a fine sieve.
    - Whisk again and pour over plenty of ice, with a cinnamon stick for stirring.
  servingTip: Drink it very cold with carne asada tacos or a shrimp tostada.
  info: In Sinaloa and neighboring Nayarit, street stalls sell this toastier cousin of horchata. Keep it off the stove once it is mixed, or it thickens into porridge. Toasted barley powder from a Mexican grocery saves the first two steps.
  illustrationSpec:
    colors: ['#F1E1C8', '#D8B88F']
    texture: creamy
    ice: cubed
    garnishes: [cinnamon-stick]
    effects: [straw]

- id: mangonada
  name: Mangonada
  aliases: [Chamoyada, Chamango]
  sourceId: traditional
  tags: [Frozen, Spicy, Tropical, Regional, Summer]
  glass: Can glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: mango, amount: 350, unit: g, note: Frozen chunks }
    - { name: chamoy, amount: 60, unit: ml }
    - { name: chili-lime seasoning, amount: 2, unit: tsp }
    - { name: mango nectar, amount: 240, unit: ml, note: Chilled }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: mango, amount: 100, unit: g, note: 'Fresh and diced, to top', isOptional: true }
  steps:
    - Dip the rim of each glass in a little of the chamoy and then in the chili-lime seasoning.
    - Blend the frozen mango, mango nectar and lime juice for 45 seconds, until it is as thick as soft sorbet.
    - Streak the inside of the glasses with chamoy and spoon in the mango, with another stripe of chamoy halfway up.
    - Pile the fresh mango on top and finish with what is left of the chamoy and seasoning.
  servingTip: A straw coated in tamarind candy is the proper utensil, with a long spoon for backup.
  info: Sweet, sour, salty and hot all at once, this comes from Mexico's ice cream and fruit shops. Do not stir it, because the pleasure lies in hitting the seams of chamoy.
  illustrationSpec:
    colors: ['#FFC22E', '#F2701F', '#FFB021', '#C92A1E']
    texture: frozen
    drizzle: berry
    rim: chili
    garnishes: [mango]
    effects: [straw]

- id: rusa
  name: Rusa
  sourceId: traditional
  tags: [Soda, Citrus, Spicy, Regional, Refreshing]
  glass: Pint
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: grapefruit soda, amount: 180, unit: ml, note: Chilled }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: pineapple, amount: 40, unit: g, note: Diced }
    - { name: orange, amount: 60, unit: g, note: 'Peeled and diced, plus a wedge to garnish' }
    - { name: chili-lime seasoning, unit: to_taste }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
  steps:
    - Moisten the rim of a large glass with the orange wedge and coat it in chili-lime seasoning.
    - Add the diced orange and pineapple, the lime juice and a generous pinch of salt, and press just enough to start the juices.
    - Fill with ice and pour in the grapefruit soda.
    - Lift the fruit through the drink with a spoon, sprinkle on more seasoning and add the wedge.
  servingTip: Keep a long skewer handy for the fruit, which is best at the end when it has soaked up the salt and chili.
  info: Roadside stands in Jalisco and well beyond sell this to overheated drivers. The name means "Russian," though there is no vodka in it. In some regions a rusa is only mineral water, lime and salt.
  illustrationSpec:
    colors: ['#FBF2C6', '#FAD27A']
    texture: cloudy
    ice: cubed
    rim: chili
    garnishes: [orange-wedge]
    inclusions: [pineapple, orange]
    effects: [bubbles, straw]

- id: chicha-morada
  name: Chicha Morada
  sourceId: traditional
  tags: [Regional, Spiced, Fruity, Make ahead, Kid-friendly]
  glass: Pitcher
  servings: 8
  prepMinutes: 240
  ingredients:
    - { name: purple corn, amount: 450, unit: g, note: 'Dried, on the cob' }
    - { name: pineapple, amount: 400, unit: g, note: Scrubbed rind and core }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: cloves, amount: 6, unit: piece }
    - { name: green apple, amount: 300, unit: g }
    - { name: sugar, amount: 150, unit: g }
    - { name: lime juice, amount: 90, unit: ml }
    - { name: water, amount: 2800, unit: ml }
    - { name: lime, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Rinse the purple corn and snap the cobs into pieces. Quarter half of the apple.
    - Put both in a pot with the pineapple, cinnamon, cloves and water, and simmer, covered, for 50 minutes, until some kernels split.
    - Strain, stir in the sugar and cool for 40 minutes, then refrigerate for 2 hours.
    - Add the lime juice just before serving and watch the purple brighten.
    - Dice the remaining apple finely, scatter it into the pitcher and add the lime slice.
  servingTip: In Lima it comes by the pitcher with rotisserie chicken, lomo saltado or ceviche.
  info: Unlike many Andean chichas, Peru's purple one is not fermented. Most of the color is in the cob, so never use the kernels alone. Without the lime it keeps for four days in the refrigerator.
  illustrationSpec:
    colors: ['#7E2A72', '#430F45']
    texture: clear
    garnishes: [lime-wheel]
    inclusions: [apple]

- id: mote-con-huesillo
  name: Mote con Huesillo
  sourceId: traditional
  tags: [Regional, Fruity, Dessert, Summer, Make ahead]
  glass: Pint
  servings: 4
  prepMinutes: 600
  ingredients:
    - { name: dried peaches, amount: 200, unit: g, note: Whole if possible }
    - { name: wheat berries, amount: 140, unit: g, note: Hulled }
    - { name: panela, amount: 100, unit: g }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: orange, amount: 1, unit: piece, note: Strip of peel }
    - { name: water, amount: 1400, unit: ml, note: Plus more for the wheat }
  steps:
    - Rinse the dried peaches and soak them in the water for 6 hours in the refrigerator.
    - Add the panela, cinnamon and orange peel and simmer for 35 minutes, until the peaches are plump and tender.
    - Meanwhile, boil the wheat in plenty of unsalted water for 45 minutes, until the grains burst. Drain and rinse it.
    - Remove the cinnamon and peel, and chill the peaches in their syrup and the wheat separately for 3 hours.
    - Spoon wheat into each glass, lay peaches on it and fill up with the cold syrup.
  servingTip: Drink the juice first, then eat the rest with a spoon, watching for pits in whole peaches.
  info: Half drink and half snack, this is sold from carts all over Chile in summer. True mote is wheat with the husk removed; pearl barley is a closer substitute than whole-grain wheat, which stays chewy.
  illustrationSpec:
    colors: ['#D98A35', '#B9641F', '#EED08E']
    isLayered: true
    texture: clear
    inclusions: [peach]

- id: lulada
  name: Lulada
  sourceId: traditional
  tags: [Regional, Tropical, Sour, Refreshing, Kid-friendly]
  glass: Jar
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: lulo pulp, amount: 250, unit: g, note: 'Half thawed, or scooped from fresh fruit' }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: sugar, amount: 55, unit: g }
    - { name: water, amount: 300, unit: ml, note: Cold }
    - { name: crushed ice, unit: to_taste }
    - { name: sweetened condensed milk, amount: 30, unit: ml, note: To drizzle, isOptional: true }
    - { name: lime, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Break up the lulo pulp with the sugar in a pitcher, using a wooden spoon or a masher. Leave it lumpy.
    - Rest it for 5 minutes so that the sugar melts into the fruit.
    - Add the water, lime juice and a few handfuls of crushed ice, and beat for 20 seconds.
    - Ladle into jars, drizzle with the condensed milk if you like, and add a slice of lime.
  servingTip: In Cali it comes with a spoon, a wide straw and hot empanadas or pandebono.
  info: Lulo, also sold as naranjilla, tastes like rhubarb crossed with lime and pineapple. Keep it away from the blender, which would make ordinary lulo juice; a lulada has pieces to chew.
  illustrationSpec:
    colors: ['#E9DF7A', '#C3B534']
    texture: speckled
    ice: crushed
    garnishes: [lime-wheel]
    effects: [straw]

- id: chicha-venezolana
  name: Chicha Venezolana
  aliases: [Chicha de Arroz, Chicha Criolla]
  sourceId: traditional
  tags: [Regional, Creamy, Sweet, Dessert, Kid-friendly]
  glass: Tumbler
  servings: 5
  prepMinutes: 180
  ingredients:
    - { name: rice, amount: 120, unit: g, note: White }
    - { name: whole milk, amount: 600, unit: ml, note: Cold }
    - { name: sweetened condensed milk, amount: 180, unit: ml, note: Plus more to drizzle }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: vanilla extract, amount: 1, unit: tsp, note: Alcohol-free }
    - { name: water, amount: 780, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: crushed ice, unit: to_taste }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Simmer the rice with the water, cinnamon stick and a pinch of salt for 30 minutes, until it is badly overcooked and soupy.
    - Discard the stick and cool the pan in a sink of cold water for 15 minutes.
    - Blend the rice and its liquid with the milk, condensed milk and vanilla for 2 minutes, until perfectly smooth.
    - Refrigerate for 2 hours. It should pour like pancake batter.
    - Serve over crushed ice, with a thread of condensed milk and a shake of ground cinnamon.
  servingTip: A glass is filling enough to bridge lunch and a late dinner, and it needs your widest straw.
  info: Venezuela's street vendors, the chicheros, ladle this from iced steel pots. Cooking the rice makes it far thicker than horchata. As with any cooked rice, chill it promptly and finish it by the next day.
  illustrationSpec:
    colors: ['#FFFBF0', '#F6EAD0']
    texture: creamy
    ice: crushed
    dusting: cinnamon
    effects: [straw]

- id: pinolillo
  name: Pinolillo
  sourceId: traditional
  tags: [Regional, Chocolate, Spiced, Plant-based]
  glass: Tumbler
  servings: 4
  prepMinutes: 30
  ingredients:
    - { name: cornmeal, amount: 90, unit: g, note: 'Fine, preferably white' }
    - { name: cacao nibs, amount: 30, unit: g }
    - { name: ground cinnamon, amount: 1, unit: tsp }
    - { name: allspice berries, amount: 3, unit: piece }
    - { name: cloves, amount: 2, unit: piece }
    - { name: sugar, amount: 70, unit: g }
    - { name: water, amount: 960, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Stir the cornmeal in a dry skillet over medium heat for 10 minutes, until it is the color of peanut butter.
    - Add the cacao nibs, allspice and cloves and toast for 2 minutes more. Spread on a plate to cool for 10 minutes.
    - Mix in the sugar and cinnamon and grind it in small batches in a spice mill. Sift, and grind again whatever stays in the sieve.
    - Beat the powder into a little of the water, then whisk in the rest until frothy and pour over ice.
  servingTip: Swirl the cup between sips, as Nicaraguans do, and eat a quesillo with it.
  info: Nicaraguans are so attached to toasted corn drinks that they call themselves pinoleros. This one is traditionally drunk from a jícara gourd and is meant to be a little gritty. Milk in place of the water makes it rounder.
  illustrationSpec:
    colors: ['#CBA378', '#9A6C43']
    texture: speckled
    ice: cubed

- id: fresco-de-ensalada
  name: Fresco de Ensalada
  aliases: [Refresco de Ensalada]
  sourceId: traditional
  tags: [Agua fresca, Regional, Fruity, Tropical, Kid-friendly]
  glass: Jar
  servings: 6
  prepMinutes: 85
  ingredients:
    - { name: pineapple, amount: 600, unit: g, note: Peeled }
    - { name: green apple, amount: 180, unit: g }
    - { name: mango, amount: 150, unit: g, note: Firm flesh }
    - { name: orange juice, amount: 240, unit: ml }
    - { name: lime juice, amount: 30, unit: ml }
    - { name: watercress, amount: 10, unit: g, note: Leaves only }
    - { name: sugar, amount: 80, unit: g }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: water, amount: 1000, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Pour the orange juice and lime juice into a large pitcher and mince the apple straight into them, so that it stays pale.
    - Mince the mango and half of the pineapple no larger than lentils and add them.
    - Blend the other half of the pineapple with the water, sugar and salt for 45 seconds and strain it over the fruit.
    - Refrigerate for 60 minutes while the flavors mingle.
    - Stir in the finely chopped watercress and ladle over ice, giving everyone plenty of fruit.
  servingTip: Serve it with pupusas and curtido, and with a spoon.
  info: El Salvador's "salad drink" really does have greens floating in it, either watercress or lettuce. At home it would include cashew apple and mamey; mango fills in here, but use them if a Latin grocery has them frozen.
  illustrationSpec:
    colors: ['#FDE98F', '#F9C847']
    texture: speckled
    ice: cubed
    inclusions: [pineapple, apple]
    effects: [straw]
