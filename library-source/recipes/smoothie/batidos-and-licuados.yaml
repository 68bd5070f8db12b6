- id: batido-de-mamey
  name: Batido de Mamey
  sourceId: traditional
  tags: [Regional, Tropical, Creamy, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: mamey pulp, amount: 140, unit: g, note: Frozen }
    - { name: whole milk, amount: 240, unit: ml }
    - { name: sweetened condensed milk, amount: 1.5, unit: tbsp }
    - { name: salt, unit: to_taste }
  steps:
    - Leave the mamey pulp on the counter for 5 minutes, until you can break it into chunks.
    - Blend it with most of the milk, the condensed milk and a few grains of salt for 45 seconds.
    - Mamey thickens more than you expect, so add the remaining milk until the batido will just climb a straw.
  servingTip: It is the usual order with a pressed Cuban sandwich at a Miami lunch counter.
  info: Cuba's favorite batido is salmon pink and tastes of sweet potato, honey and almond. To use a fresh mamey, wait until it is soft all over, discard the large seed and add a handful of ice.
  illustrationSpec:
    colors: ['#FBB496', '#F08A68']
    texture: creamy
    effects: [straw]

- id: batido-de-trigo
  name: Batido de Trigo
  sourceId: traditional
  tags: [Regional, Sweet, Creamy, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: puffed wheat, amount: 25, unit: g }
    - { name: whole milk, amount: 240, unit: ml, note: Cold }
    - { name: sweetened condensed milk, amount: 2, unit: tbsp }
    - { name: ice, amount: 90, unit: g }
    - { name: salt, unit: to_taste }
  steps:
    - Put a few grains of the puffed wheat aside, push the rest under the milk in the blender and let it go soggy for 5 minutes.
    - Add the condensed milk and a pinch of salt and blend for 1 minute, until only specks of bran are visible.
    - Add the ice, blend for 20 seconds and float the saved grains on top.
  servingTip: Have it with ham croquetas or a frita, the Cuban burger piled with shoestring potatoes.
  info: This Cuban shake is made from breakfast cereal and tastes toasty and a little malty. If all you can find is the sugar-coated kind, halve the condensed milk.
  illustrationSpec:
    colors: ['#F4E6CA', '#DFC79C']
    texture: speckled
    dusting: oats
    effects: [straw]

- id: batida-de-lechosa
  name: Batida de Lechosa
  sourceId: traditional
  tags: [Regional, Tropical, Creamy, Kid-friendly]
  glass: Collins
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: papaya, amount: 320, unit: g, note: 'Ripe, weighed without skin or seeds' }
    - { name: evaporated milk, amount: 240, unit: ml, note: Chilled }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: ice, amount: 200, unit: g }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Peel the papaya thickly, since the flesh next to the skin is bitter, and cut it into cubes.
    - Blend it with the evaporated milk, sugar and vanilla for 20 seconds.
    - Add the ice and blend on high for 40 seconds, until very cold and a soft apricot color.
    - Pour into tall glasses and dust lightly with cinnamon.
  servingTip: Drink it on the spot, because an enzyme in papaya turns milk bitter in about a quarter of an hour.
  info: Lechosa is the Dominican word for papaya, and this is the standard partner to a toasted sandwich at cafeterías there. Evaporated milk keeps it rich in spite of all the ice.
  illustrationSpec:
    colors: ['#FFCB9C', '#FAA468']
    texture: creamy
    dusting: cinnamon
    effects: [straw]

- id: morir-sonando
  name: Morir Soñando
  sourceId: traditional
  tags: [Regional, Citrus, Creamy, Iced, Kid-friendly]
  glass: Collins
  servings: 2
  prepMinutes: 30
  ingredients:
    - { name: orange juice, amount: 240, unit: ml, note: Freshly squeezed }
    - { name: evaporated milk, amount: 300, unit: ml }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Dissolve the sugar in the evaporated milk in a pitcher and add the vanilla.
    - Put the pitcher and the orange juice in the freezer, separately, for 25 minutes.
    - Stir plenty of ice into the milk.
    - Pour in the juice in a thin stream, stirring briskly the whole time, then serve with the ice and the orange wheels.
  servingTip: Pour it in the heat of the afternoon, with a slice of plain cake or an empanada.
  info: The name of this Dominican drink means to die dreaming. Orange juice will curdle milk unless both are very cold and the juice goes in last.
  illustrationSpec:
    colors: ['#FFE9BC', '#FFCF86']
    texture: creamy
    ice: cubed
    garnishes: [orange-wheel]
    effects: [straw]

- id: licuado-de-platano
  name: Licuado de Plátano
  sourceId: traditional
  tags: [Regional, Breakfast, Spiced, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: banana, amount: 110, unit: g, note: 'Ripe, peeled' }
    - { name: milk, amount: 300, unit: ml, note: Very cold }
    - { name: ground cinnamon, amount: 0.25, unit: tsp }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
  steps:
    - Break the banana into the blender and add the milk, sugar, vanilla and half of the cinnamon.
    - Run it at top speed for 1 minute, well past the point of smoothness, to build a deep head of foam.
    - Pour into a big glass and shake the rest of the cinnamon over the foam.
  servingTip: Dunk a concha in it, as many Mexican children do before school.
  info: A licuado is light and milky, with nothing frozen in it, so it is gulped more than sipped. In Mexico plátano means the ordinary sweet banana, not the plantain.
  illustrationSpec:
    colors: ['#FCF4DA', '#F2E2B2']
    texture: creamy
    topping: foam
    dusting: cinnamon
    effects: [straw]

- id: licuado-de-fresa
  name: Licuado de Fresa
  sourceId: traditional
  tags: [Regional, Berry, Breakfast, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: strawberries, amount: 130, unit: g, note: Fresh }
    - { name: milk, amount: 270, unit: ml, note: Very cold }
    - { name: rolled oats, amount: 2, unit: tbsp }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
  steps:
    - Wash the strawberries before you hull them, so that they do not take on water, and keep a small one whole.
    - Blend the milk, sugar, vanilla and most of the oats for 30 seconds.
    - Add the hulled berries and blend for 30 seconds more, until pink and bubbly.
    - Sprinkle the remaining oats on the froth and put the whole berry on the rim.
  servingTip: With a ham torta it makes the classic Mexican market breakfast.
  info: Juice stands in Mexico offer oats, pecans or puffed amaranth to make a licuado more filling. Fresh berries slowly thicken milk as it sits, so blend only what you will drink now.
  illustrationSpec:
    colors: ['#FDD5D8', '#F8AEB8']
    texture: speckled
    topping: foam
    toppingColor: '#FEE8EA'
    dusting: oats
    garnishes: [strawberry]
    effects: [straw]

- id: vitamina-de-abacate
  name: Vitamina de Abacate
  sourceId: traditional
  tags: [Regional, Creamy, Breakfast, Green, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: avocado, amount: 90, unit: g, note: Ripe flesh }
    - { name: milk, amount: 240, unit: ml, note: Very cold }
    - { name: lime juice, amount: 2, unit: tsp }
    - { name: sugar, amount: 1.5, unit: tbsp }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to serve', isOptional: true }
  steps:
    - Spoon the avocado into the blender, without scraping the skin too closely, and add the milk and sugar.
    - Blend for 35 seconds, until it coats the sides like paint.
    - Pulse in the lime juice last, so that it never sits in plain milk and curdles it, and serve right away with the lime wedge.
  servingTip: Warm pão de queijo is the right thing to eat with it.
  info: Brazilians mostly treat avocado as a fruit for sugar and lime, and a vitamina is any fruit blended with milk. Their avocados are large and watery, so if you have that kind instead of Hass, use half again as much.
  illustrationSpec:
    colors: ['#DDEBB0', '#BCD680']
    texture: creamy
    garnishes: [lime-wedge]
    effects: [straw]

- id: vitamina-mista
  name: Vitamina Mista
  sourceId: traditional
  tags: [Regional, Fruity, Breakfast, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: papaya, amount: 180, unit: g, note: Peeled and seeded }
    - { name: apple, amount: 110, unit: g, note: Peeled and cored }
    - { name: banana, amount: 110, unit: g, note: Peeled }
    - { name: milk, amount: 360, unit: ml, note: Very cold }
    - { name: rolled oats, amount: 2, unit: tbsp }
    - { name: sugar, amount: 1, unit: tbsp, isOptional: true }
  steps:
    - Save a thin slice of apple for each glass. Chop the rest and blend it with the milk and oats for 45 seconds, as it takes the longest.
    - Add the banana and papaya and blend for 20 seconds.
    - Taste, add the sugar only if the fruit needs it, and serve immediately with the apple slices.
  servingTip: At a Brazilian bakery counter it comes with pão na chapa, a buttered roll pressed on the griddle.
  info: Papaya, apple and banana are the standard trio in Brazil's mixed vitamina, and some counters add a piece of beet to turn it pink. It does not keep, because papaya makes milk set and go bitter.
  illustrationSpec:
    colors: ['#FED6AE', '#F7B480']
    texture: speckled
    garnishes: [apple]
    effects: [straw]

- id: champola-de-guanabana
  name: Champola de Guanábana
  aliases: [Soursop Smoothie]
  sourceId: traditional
  tags: [Regional, Tropical, Creamy]
  glass: Hurricane
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: soursop pulp, amount: 280, unit: g, note: Thawed }
    - { name: milk, amount: 300, unit: ml, note: Cold }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: crushed ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: For grating, isOptional: true }
    - { name: lime, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Work through the soursop pulp with your fingers and remove every black seed. They are toxic and must not be ground up.
    - Whirl the pulp, milk and sugar in a blender for 30 seconds.
    - Press it through a coarse sieve to hold back the cottony fibers.
    - Pour over crushed ice, grate on a little nutmeg and add the lime wheels.
  servingTip: Bring it out after a lunch of roast pork, when something cold and sharp is wanted.
  info: Champola is made in Cuba, Puerto Rico and the Dominican Republic, sometimes with water in place of the milk. Soursop tastes like pineapple and strawberry with a custard texture, and it needs a fair amount of sugar.
  illustrationSpec:
    colors: ['#FEFDF4', '#F0EED6']
    texture: creamy
    ice: crushed
    dusting: nutmeg
    garnishes: [lime-wheel]
    effects: [straw]

- id: jugo-de-mora
  name: Jugo de Mora
  sourceId: traditional
  tags: [Regional, Berry, Refreshing, Kid-friendly]
  glass: Highball
  servings: 2
  prepMinutes: 7
  ingredients:
    - { name: blackberries, amount: 260, unit: g, note: 'Fresh or thawed, Andean if possible' }
    - { name: milk, amount: 300, unit: ml, note: Very cold }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 150, unit: ml, note: Very cold }
    - { name: blackberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Blend the blackberries, except the garnish, with the water and sugar for 20 seconds.
    - Strain out the seeds, stirring with a spoon to hurry the juice through.
    - Rinse the blender, start the milk spinning in it and pour the juice in through the lid. Stop after 15 seconds, when it is frothy.
    - Serve right away, with a berry on each glass.
  servingTip: In Colombia it comes with the midday meal of soup, rice, beans and fried plantain.
  info: Colombians order every fruit juice either en agua or en leche, and this is the milk version. The Andean mora is redder and sharper than a northern blackberry, so a few raspberries in the mix bring you closer to it.
  illustrationSpec:
    colors: ['#D484B2', '#AE4C86']
    texture: creamy
    topping: foam
    toppingColor: '#EEC6DE'
    garnishes: [blackberry]
    effects: [straw]

- id: jugo-de-lucuma
  name: Jugo de Lúcuma
  sourceId: traditional
  tags: [Regional, Creamy, Sweet, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: lúcuma pulp, amount: 100, unit: g, note: Partly thawed }
    - { name: evaporated milk, amount: 120, unit: ml, note: Chilled }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: water, amount: 180, unit: ml, note: Very cold }
    - { name: chocolate syrup, amount: 2, unit: tsp, note: For the glass, isOptional: true }
  steps:
    - Blend the lúcuma with the evaporated milk and sugar for 20 seconds, to a dense golden paste.
    - With the motor running, add the water gradually, then blend for 40 seconds, until it no longer feels floury on the tongue.
    - Zigzag the chocolate syrup inside the glass and pour.
  servingTip: Lima's sandwich shops serve it with pan con chicharrón on weekend mornings.
  info: Lúcuma is as dry as a cooked egg yolk and tastes of maple and butterscotch, so Peruvians nearly always have it with milk. The powder sold as a sweetener is a faint copy of the frozen pulp.
  illustrationSpec:
    colors: ['#FAD488', '#EDB04E']
    texture: creamy
    drizzle: chocolate
    effects: [straw]

- id: jugo-surtido
  name: Jugo Surtido
  sourceId: traditional
  tags: [Regional, Tropical, Breakfast, Plant-based]
  glass: Pint
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: papaya, amount: 280, unit: g, note: 'Peeled, seeded and chilled' }
    - { name: pineapple, amount: 180, unit: g, note: 'Peeled, plus wedges to garnish' }
    - { name: beet, amount: 40, unit: g, note: Cooked and peeled }
    - { name: banana, amount: 90, unit: g, note: Peeled }
    - { name: water, amount: 300, unit: ml, note: Cold }
    - { name: sugar, amount: 1, unit: tbsp }
  steps:
    - Blend the pineapple and beet with the water for 45 seconds, until the liquid is bright magenta.
    - Add the papaya, banana and sugar and blend for 25 seconds. It should pour easily, thicker than juice but not by much.
    - Fill big glasses and put a pineapple wedge on each.
  servingTip: Leave the blender jar on the table for the yapa, the free top-up that Peruvian juice sellers pour.
  info: Surtido means assorted, and every market stall in Peru has its own mix on a base of papaya. The beet is there for color, so keep the piece small.
  illustrationSpec:
    colors: ['#F4706A', '#D93A52']
    texture: creamy
    garnishes: [pineapple]
    effects: [straw]

- id: jugo-de-tomate-de-arbol
  name: Jugo de Tomate de Árbol
  aliases: [Tamarillo Smoothie]
  sourceId: traditional
  tags: [Regional, Fruity, Refreshing, Plant-based]
  glass: Highball
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: tamarillo pulp, amount: 220, unit: g, note: Frozen }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 420, unit: ml, note: Cold }
    - { name: lime, amount: 2, unit: piece, note: 'Wedges, to serve', isOptional: true }
  steps:
    - Knock the packet of tamarillo pulp against the counter to break it up, and tip the pieces into the blender.
    - Add the water and sugar and blend for 40 seconds, until orange and foamy.
    - Strain if the pulp had seeds, which are hard and flat.
    - Let it stand for 2 minutes so that the foam gathers on top, and serve with the lime wedges.
  servingTip: In the highlands of Ecuador it takes the place of orange juice, with eggs, bread and fresh cheese.
  info: The tree tomato tastes like passion fruit with a savory edge, and it has enough body to be creamy with only water. To use fresh ones, scald them for a minute and slip off the bitter skins.
  illustrationSpec:
    colors: ['#FDB666', '#F48A34']
    texture: cloudy
    topping: foam
    toppingColor: '#FEDDB0'
    garnishes: [lime-wedge]

- id: avena-colombiana
  name: Avena Colombiana
  sourceId: traditional
  tags: [Regional, Creamy, Spiced, Make ahead, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 230
  ingredients:
    - { name: rolled oats, amount: 70, unit: g }
    - { name: whole milk, amount: 1000, unit: ml }
    - { name: cinnamon sticks, amount: 2, unit: piece }
    - { name: cloves, amount: 2, unit: piece }
    - { name: sugar, amount: 70, unit: g }
    - { name: water, amount: 240, unit: ml }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Bring the milk, water, oats, cinnamon sticks and cloves to a simmer in a heavy pot, watching that it does not boil over.
    - Cook gently for 12 minutes, scraping the bottom often, then stir in the sugar.
    - Cool for 25 minutes, cover and refrigerate for 3 hours with the spices still in.
    - Remove the sticks and cloves and blend the cold oats for 90 seconds, until as smooth as cream.
    - Pour into glasses and dust with ground cinnamon.
  servingTip: Serve it as cold as you can get it, with a hot buñuelo or pandebono.
  info: Colombians buy this chilled oat drink from street carts and bakeries at any hour. It keeps for three days in the refrigerator and goes on thickening, so loosen it with milk as needed.
  illustrationSpec:
    colors: ['#FBF3E0', '#EDDDBC']
    texture: creamy
    dusting: cinnamon
    effects: [straw]

- id: peanut-punch
  name: Peanut Punch
  sourceId: traditional
  tags: [Regional, Nutty, Creamy, Sweet]
  glass: Tumbler
  servings: 2
  prepMinutes: 35
  ingredients:
    - { name: peanut butter, amount: 100, unit: g, note: Smooth }
    - { name: milk, amount: 420, unit: ml }
    - { name: sweetened condensed milk, amount: 60, unit: ml }
    - { name: nutmeg, amount: 0.25, unit: tsp, note: Freshly grated }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: ice, unit: to_taste }
  steps:
    - Blend the peanut butter, condensed milk and a splash of the milk for 20 seconds, until it is a loose paste.
    - Add the rest of the milk, the vanilla and most of the nutmeg and run it for 30 seconds.
    - Refrigerate for 30 minutes, which lets it thicken and the foam subside.
    - Stir, pour over ice and finish with the last of the nutmeg.
  servingTip: A glass is as filling as a meal, so have it by itself in the middle of the morning.
  info: Roadside punch vendors in Trinidad and Tobago blend this to order, often with extras such as granola or sea moss. Many home cooks add a dash of Angostura bitters, which brings a trace of alcohol.
  illustrationSpec:
    colors: ['#EFD8B0', '#D9B47E']
    texture: creamy
    ice: cubed
    dusting: nutmeg
    effects: [straw]
