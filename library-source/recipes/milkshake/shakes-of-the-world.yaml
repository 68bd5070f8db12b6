- id: mango-milkshake
  name: Mango Milkshake
  sourceId: traditional
  tags: [Regional, Tropical, Summer, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: mango, amount: 190, unit: g, note: 'Sweet, ripe flesh, chilled' }
    - { name: whole milk, amount: 150, unit: ml, note: Very cold }
    - { name: vanilla ice cream, amount: 65, unit: g }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: cashews, amount: 2, unit: tsp, note: 'Chopped, to top', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Cut a few neat pieces of mango for the top and purée the rest with the sugar for 20 seconds.
    - Add the milk and blend for 20 seconds, until thick and frothy.
    - Pour into a tall glass and float the ice cream on it.
    - Decorate with the mango pieces, cashews and cherry.
  servingTip: In India and Pakistan it is an afternoon ritual of summer vacation, for as long as the mangoes last.
  info: The fruit does the thickening, and the ice cream rides on top. Use a fully sweet mango such as Alphonso or Chaunsa, because a sour one can curdle the milk.
  illustrationSpec:
    colors: ['#FFD668', '#FCB434']
    texture: creamy
    topping: ice-cream
    dusting: nuts
    garnishes: [mango, cherry]
    effects: [straw]

- id: falooda
  name: Falooda
  sourceId: traditional
  tags: [Regional, Floral, Dessert, Float, Kid-friendly]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: rose syrup, amount: 60, unit: ml }
    - { name: falooda sev, amount: 30, unit: g, note: Dried }
    - { name: basil seeds, amount: 2, unit: tsp }
    - { name: whole milk, amount: 360, unit: ml, note: Very cold }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: water, unit: to_taste, note: For soaking and boiling }
    - { name: pistachios, amount: 1, unit: tbsp, note: 'Slivered, to top', isOptional: true }
  steps:
    - Soak the basil seeds in plenty of water for 15 minutes, until each wears a coat of clear jelly, then drain.
    - Boil the sev for 4 minutes, until slippery and soft. Rinse it cold and snip it into short lengths.
    - Put most of the rose syrup in the bottom of tall glasses, followed by the seeds and then the sev.
    - Pour the milk slowly down the side, so that the pink creeps up from below.
    - Top with the ice cream, the last of the syrup and the pistachios.
  servingTip: Show off the layers, then stir them all together and alternate between spoon and straw.
  info: This South Asian dessert in a glass descends from Persian faloodeh, a rose-scented ice with noodles. The seeds give it much of its texture, and chia is the closest substitute. Let either swell fully, since half-soaked seeds can cause choking.
  illustrationSpec:
    colors: ['#FEEEF0', '#F9AEC4', '#D92A58']
    texture: creamy
    topping: ice-cream
    dusting: pistachio
    drizzle: berry
    inclusions: [seeds]
    effects: [straw]

- id: kulfi-milkshake
  name: Kulfi Milkshake
  sourceId: original
  tags: [Regional, Spiced, Nutty, Dessert]
  glass: Highball
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: evaporated milk, amount: 105, unit: ml, note: Chilled }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: milk powder, amount: 2, unit: tbsp }
    - { name: pistachios, amount: 15, unit: g, note: Chopped }
    - { name: saffron, unit: to_taste }
  steps:
    - Stir the milk powder in a dry pan over low heat for 3 minutes, until it is the color of sand.
    - Tip it into a bowl, crumble in a pinch of saffron while it is hot and let it cool for 5 minutes.
    - Blend it with the evaporated milk, cardamom and most of the pistachios for 30 seconds.
    - Add the ice cream, blend for 10 seconds and serve sprinkled with the remaining nuts.
  servingTip: Small glasses of it are a soothing end to a meal of chaat or pav bhaji.
  info: Kulfi owes its caramel depth to milk that has been simmered down for hours, and evaporated milk with toasted milk powder is a shortcut to that taste. If you can buy kulfi, simply blend it with cold milk.
  illustrationSpec:
    colors: ['#F9E8B6', '#EBCC82']
    texture: speckled
    dusting: pistachio
    effects: [straw]

- id: badam-milk
  name: Badam Milk
  aliases: [Badam Shake]
  sourceId: traditional
  tags: [Regional, Nutty, Spiced, Make ahead, Kid-friendly]
  glass: Rocks
  servings: 3
  prepMinutes: 180
  ingredients:
    - { name: almonds, amount: 60, unit: g, note: Raw }
    - { name: whole milk, amount: 720, unit: ml }
    - { name: saffron, amount: 0.125, unit: tsp, note: Threads }
    - { name: sugar, amount: 50, unit: g }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: hot water, unit: to_taste, note: For soaking }
  steps:
    - Soak the almonds in hot water for 30 minutes and slip off their skins. Slice a few thinly.
    - Grind the rest with a ladleful of the cold milk in a blender, to a fine paste.
    - Bring the remaining milk to a boil with the saffron, then lower the heat and stir in the paste and sugar.
    - Simmer for 10 minutes, stirring so that it does not catch, until it lightly coats the spoon. Add the cardamom.
    - Chill for 2 hours, stir well and serve topped with the sliced almonds.
  servingTip: In winter, skip the chilling and drink it hot before bed.
  info: Badam means almond, and South Indian bakeries keep bottles of this in the cooler. It is dairy milk thickened with nuts, and simmering takes away their raw taste.
  illustrationSpec:
    colors: ['#FFF0B8', '#F8DA80']
    texture: creamy
    dusting: saffron

- id: indian-cold-coffee
  name: Indian Cold Coffee
  sourceId: traditional
  tags: [Regional, Iced, Creamy, Summer]
  glass: Pint
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: instant coffee, amount: 2, unit: tsp }
    - { name: whole milk, amount: 240, unit: ml, note: Very cold }
    - { name: vanilla ice cream, amount: 65, unit: g }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: water, amount: 30, unit: ml, note: Warm }
    - { name: ice, amount: 50, unit: g }
    - { name: chocolate syrup, amount: 2, unit: tsp, note: For the glass, isOptional: true }
  steps:
    - Beat the instant coffee, sugar and water in a bowl with a fork for 1 minute, until dissolved and foamy.
    - Scrape it into the blender, add the milk, ice and ice cream and blend on high for 40 seconds, until the froth is two fingers deep.
    - Swirl the chocolate syrup around a tall glass and pour the coffee in from a height.
  servingTip: Linger over it with friends and a plate of chili cheese toast, college canteen style.
  info: Order cold coffee in India and you get this sweet, frothy shake. Instant coffee is essential, since it foams in a way that brewed coffee will not.
  illustrationSpec:
    colors: ['#DDBE98', '#BC9060']
    texture: creamy
    topping: foam
    toppingColor: '#EEDBBE'
    drizzle: chocolate
    effects: [straw]

- id: matcha-milkshake
  name: Matcha Milkshake
  sourceId: traditional
  tags: [Regional, Green, Creamy]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: matcha, amount: 2.5, unit: tsp, note: Plus a little for dusting }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 75, unit: ml, note: Cold }
    - { name: hot water, amount: 22.5, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Sift the matcha into a bowl and whisk it to a smooth paste with the water, at about 80°C (175°F).
    - Stir in the cold milk, which cools the tea before it can lose its color.
    - Blend with the ice cream for 15 seconds, until evenly jade.
    - Pour, add the whipped cream and dust with more matcha.
  servingTip: Add a spoonful of sweet red beans on top, as the tea houses of Kyoto and Uji do.
  info: Ice cream needs more matcha than a latte does, and the bitter edge is the pleasure of it. Expect at least as much caffeine as in a cup of coffee.
  illustrationSpec:
    colors: ['#B8D688', '#88B254']
    texture: creamy
    topping: whipped-cream
    dusting: matcha
    effects: [straw]

- id: black-sesame-milkshake
  name: Black Sesame Milkshake
  sourceId: traditional
  tags: [Regional, Nutty, Dessert]
  glass: Can glass
  servings: 1
  prepMinutes: 14
  ingredients:
    - { name: black sesame seeds, amount: 30, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 105, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Toast the sesame seeds over medium heat for 3 minutes. You cannot see them brown, so stop when they crackle and smell nutty.
    - Cool for 5 minutes, save a pinch, and grind the rest in a mortar or spice grinder until damp and oily.
    - Blend the paste with the honey and milk for 30 seconds, then add the ice cream and blend for 10 seconds.
    - Top with whipped cream and the saved seeds.
  servingTip: Its slate gray looks striking next to strawberries or a golden egg tart.
  info: Black sesame is a favorite dessert flavor in China, Japan and Korea, like a smokier and slightly bitter peanut butter. A big spoonful of ready-made black sesame paste saves the toasting and grinding.
  illustrationSpec:
    colors: ['#A6A2A0', '#6A6668']
    texture: speckled
    topping: whipped-cream
    dusting: seeds
    effects: [straw]

- id: ube-milkshake
  name: Ube Milkshake
  sourceId: traditional
  tags: [Regional, Creamy, Dessert, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: ube halaya, amount: 80, unit: g }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: coconut milk, amount: 45, unit: ml }
    - { name: milk, amount: 90, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: shredded coconut, amount: 1, unit: tsp, note: 'Toasted, to top', isOptional: true }
  steps:
    - Daub a spoonful of the ube halaya around the lower half of the glass.
    - Blend the rest with the milk and coconut milk for 30 seconds, since the jam is stiff and slow to dissolve.
    - Add the ice cream and blend for 10 seconds, until lilac all through.
    - Pour and finish with whipped cream and the toasted coconut.
  servingTip: Salty cheese is ube's best friend, so serve it with a cheese-topped ensaymada.
  info: Ube is the purple yam of the Philippines, with a gentle taste of vanilla and chestnut. The jam alone gives a soft lilac; the electric violet of café versions comes from a few drops of ube extract.
  illustrationSpec:
    colors: ['#C4A2E0', '#9468C4']
    texture: creamy
    topping: whipped-cream
    dusting: coconut
    effects: [straw]

- id: red-bean-ice
  name: Red Bean Ice
  sourceId: traditional
  tags: [Regional, Iced, Dessert, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: sweet red beans, amount: 110, unit: g, note: 'Whole, chilled' }
    - { name: evaporated milk, amount: 90, unit: ml, note: Chilled }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: water, amount: 45, unit: ml, note: Cold }
    - { name: crushed ice, unit: to_taste }
    - { name: vanilla ice cream, amount: 65, unit: g, note: To top, isOptional: true }
  steps:
    - Loosen the red beans with the water and syrup, taking care not to mash them, and spoon them into a tall glass.
    - Pack crushed ice on top, nearly to the rim.
    - Pour the evaporated milk over the ice and let it seep down.
    - Add the ice cream, a long spoon and a wide straw.
  servingTip: Churn it up from the bottom, and have a buttered pineapple bun with it.
  info: Hung dau bing is a standby of Hong Kong's cha chaan teng diners, where the scoop on top costs a little extra. Buy whole sweetened adzuki beans, because smooth paste just makes the drink muddy.
  illustrationSpec:
    colors: ['#FBF1DC', '#EEDAC2', '#7E3436']
    isLayered: true
    texture: creamy
    ice: crushed
    topping: ice-cream
    effects: [straw]

- id: korean-strawberry-milk
  name: Korean Strawberry Milk
  sourceId: traditional
  tags: [Regional, Berry, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 35
  ingredients:
    - { name: strawberries, amount: 150, unit: g, note: 'Ripe, hulled' }
    - { name: whole milk, amount: 210, unit: ml, note: Very cold }
    - { name: sugar, amount: 2, unit: tbsp }
  steps:
    - Squash two thirds of the strawberries with the sugar, using a fork or a clean hand.
    - Cut the others into tiny cubes, stir them in and refrigerate for 30 minutes, until the sugar has become a red syrup.
    - Spoon the fruit into a glass and pour the milk gently on top, so that the two stay separate.
    - Stir just before drinking.
  servingTip: For a picnic, layer it in a small bottle, keep it in the cooler and shake it when you get there.
  info: Korean cafés sell this in winter and spring, when the country's greenhouse strawberries are at their sweetest. No blender is used, since the soft pieces of fruit are the reason to drink it.
  illustrationSpec:
    colors: ['#FFF8F2', '#FBCBD2', '#E8445C']
    texture: creamy
    inclusions: [strawberry]
    effects: [straw]

- id: korean-banana-milk
  name: Korean Banana Milk
  sourceId: traditional
  tags: [Regional, Fruity, Sweet, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: banana, amount: 70, unit: g, note: 'Very ripe, peeled' }
    - { name: milk, amount: 210, unit: ml, note: Very cold }
    - { name: sweetened condensed milk, amount: 1, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: water, amount: 45, unit: ml, note: Cold }
  steps:
    - Pull the strings off the banana and cut away any bruises, which would dull the color.
    - Blend it with the milk, water, condensed milk and vanilla for 40 seconds.
    - Pour it through a fine sieve to remove the foam and specks. It should be barely thicker than milk.
  servingTip: Sip it through a thin straw after a hot bath, as Koreans do at the bathhouse.
  info: The original has been sold in a squat, jar-shaped bottle since 1974. It tastes almost as much of vanilla as of banana, and a little water keeps this homemade one equally light.
  illustrationSpec:
    colors: ['#FFF6CC', '#FBEAA2']
    texture: creamy
    effects: [straw]

- id: milo-dinosaur
  name: Milo Dinosaur
  sourceId: traditional
  tags: [Regional, Malt, Chocolate, Iced, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: chocolate malt powder, amount: 45, unit: g, note: Milo }
    - { name: sweetened condensed milk, amount: 1, unit: tbsp }
    - { name: milk, amount: 120, unit: ml, note: Cold }
    - { name: hot water, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Dissolve two thirds of the malt powder and all the condensed milk in the hot water, stirring hard.
    - Add the cold milk, then enough ice to stand level with the top of the drink.
    - Heap the remaining powder on the ice in a small mountain, and do not stir.
  servingTip: It is the drink for a late supper of roti prata and curry.
  info: Open-air eateries in Singapore and Malaysia serve this iced Milo with its crunchy, fudgy cap of undissolved powder. Add ice cream and whipped cream and it becomes a Milo Godzilla.
  illustrationSpec:
    colors: ['#B08660', '#845634']
    texture: creamy
    ice: cubed
    topping: foam
    toppingColor: '#6E4326'
    dusting: cocoa
    effects: [straw]

- id: nagasaki-milkseki
  name: Nagasaki Milkseki
  sourceId: traditional
  tags: [Regional, Frozen, Dessert, Summer]
  glass: Wine glass
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: sweetened condensed milk, amount: 45, unit: ml }
    - { name: egg yolk, amount: 18, unit: g, note: Pasteurized }
    - { name: milk, amount: 45, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
    - { name: crushed ice, amount: 190, unit: g }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Whisk the egg yolk and sugar for 1 minute, until pale, then whisk in the condensed milk, milk and vanilla.
    - Pour this custard into the blender, add the crushed ice and pulse until it is like wet snow and too thick to pour.
    - Mound it in a chilled stemmed glass and put the cherry on the summit.
  servingTip: Eat it with a spoon, beside a slice of castella, the city's sponge cake.
  info: Elsewhere in Japan miruku sēki is a drink, but in Nagasaki it is a custard-flavored ice. The yolk stays raw, so use a pasteurized egg, above all for children and anyone pregnant, elderly or unwell.
  illustrationSpec:
    colors: ['#FFF3C0', '#FBE28E']
    texture: frozen
    garnishes: [cherry]

- id: dulce-de-leche-milkshake
  name: Dulce de Leche Milkshake
  sourceId: traditional
  tags: [Regional, Sweet, Dessert, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: dulce de leche, amount: 70, unit: g }
    - { name: vanilla ice cream, amount: 165, unit: g }
    - { name: whole milk, amount: 135, unit: ml, note: Very cold }
    - { name: dark chocolate, amount: 10, unit: g, note: Finely chopped, isOptional: true }
  steps:
    - Drop a heaped spoonful of the dulce de leche into the glass and drag it up one side.
    - Blend the rest with the milk for 20 seconds, checking that none is stuck beneath the blades.
    - Add the ice cream and blend for 10 seconds.
    - Stir in most of the chocolate, pour, and sprinkle the remainder on top.
  servingTip: Have it at merienda, around five o'clock, with a toasted ham and cheese sandwich.
  info: Dulce de leche is milk cooked slowly with sugar, rounder than caramel and without its burnt edge. With flecks of chocolate it becomes granizado, a best seller in the ice cream shops of Buenos Aires.
  illustrationSpec:
    colors: ['#E6C08C', '#CC9654']
    texture: speckled
    dusting: chocolate
    drizzle: caramel
    effects: [straw]

- id: mexican-chocolate-milkshake
  name: Mexican Chocolate Milkshake
  sourceId: traditional
  tags: [Regional, Chocolate, Spiced, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 28
  ingredients:
    - { name: Mexican chocolate, amount: 40, unit: g, note: Chopped }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: cocoa powder, amount: 2, unit: tsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Whisk the chocolate and cocoa with half of the milk over low heat for 3 minutes, until the sugar crystals have melted.
    - Add the rest of the milk and put it in the freezer for 20 minutes, until cold.
    - Blend with the ice cream for 15 seconds.
    - Top with whipped cream, grate a little of the cinnamon stick over it and stand the stick in the glass.
  servingTip: Break a crisp buñuelo into pieces and use them as scoops.
  info: Mexican table chocolate is coarsely ground with sugar and cinnamon, so it must be melted or it stays gritty. It does not normally contain chili, though a pinch of cayenne is good if you like a slow burn.
  illustrationSpec:
    colors: ['#B48562', '#875436']
    texture: speckled
    topping: whipped-cream
    dusting: cinnamon
    garnishes: [cinnamon-stick]
    effects: [straw]

- id: pistachio-milkshake
  name: Pistachio Milkshake
  sourceId: traditional
  tags: [Regional, Nutty, Creamy]
  glass: Collins
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: pistachio ice cream, amount: 200, unit: g }
    - { name: pistachios, amount: 25, unit: g, note: 'Shelled, unsalted' }
    - { name: whole milk, amount: 150, unit: ml, note: Cold }
    - { name: salt, unit: to_taste }
    - { name: hot water, unit: to_taste, note: 'Just boiled, for blanching' }
  steps:
    - Cover the pistachios with the hot water for 2 minutes, then rub them in a towel to take off their purple skins.
    - Chop a few, and blend the others with the milk and a few grains of salt for 1 minute, until the milk is green.
    - Add the ice cream and blend for 15 seconds, until light and foamy.
    - Pour and scatter with the chopped nuts.
  servingTip: Dip a soft brioche in it, as a Sicilian would with granita.
  info: An Italian gelateria calls this a frappè and makes it thinner than an American shake. Skinning the nuts takes a moment, but it is the difference between spring green and khaki.
  illustrationSpec:
    colors: ['#D9E4AC', '#B6CA7C']
    texture: speckled
    dusting: pistachio
    effects: [straw]

- id: hokey-pokey-milkshake
  name: Hokey Pokey Milkshake
  sourceId: traditional
  tags: [Regional, Sweet, Dessert, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: honeycomb toffee, amount: 35, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Chop the honeycomb toffee, and sort it into dust, small nuggets and a few large pieces.
    - Blend the dust with the milk and ice cream for 15 seconds, until it melts in and tints the shake gold.
    - Stir in the nuggets and pour.
    - Add the whipped cream and spike it with the large pieces.
  servingTip: Take it to the beach with fish and chips for a proper Kiwi summer evening.
  info: Hokey pokey is New Zealand's name for honeycomb toffee and for the beloved vanilla ice cream that is studded with it. A chocolate-covered bar such as a Crunchie will do if you cannot find it plain.
  illustrationSpec:
    colors: ['#FCEBBC', '#F2CC78']
    texture: speckled
    topping: whipped-cream
    dusting: crumbs
    effects: [straw]

- id: milk-tart-shake
  name: Milk Tart Shake
  aliases: [Melktert Shake]
  sourceId: traditional
  tags: [Regional, Spiced, Dessert, Kid-friendly]
  glass: Tumbler
  servings: 2
  prepMinutes: 55
  ingredients:
    - { name: whole milk, amount: 330, unit: ml }
    - { name: vanilla ice cream, amount: 260, unit: g }
    - { name: ground cinnamon, amount: 0.5, unit: tsp }
    - { name: sweetened condensed milk, amount: 2, unit: tbsp }
    - { name: egg yolk, amount: 18, unit: g }
    - { name: cornstarch, amount: 2, unit: tsp }
    - { name: graham crackers, amount: 25, unit: g, note: Or Tennis biscuits }
  steps:
    - Whisk the egg yolk, cornstarch and condensed milk with half of the milk in a small pan.
    - Stir over medium heat for 4 minutes, until the custard thickens and gives its first bubble.
    - Whisk in the remaining milk and refrigerate for 45 minutes.
    - Blend the cold custard with the ice cream and crackers for 15 seconds.
    - Pour into tumblers and sift the cinnamon over the whole surface.
  servingTip: Bring it out at the end of a braai, once the coals have died down.
  info: South Africa's melktert is milkier and less eggy than other custard tarts, and it always wears a coat of cinnamon. Keep the spice on top, so that you smell it first and the shake stays white.
  illustrationSpec:
    colors: ['#FDF4D8', '#F4E2B0']
    texture: creamy
    dusting: cinnamon
    effects: [straw]

- id: chocolate-milk
  name: Chocolate Milk
  sourceId: traditional
  tags: [Chocolate, Classic, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: milk, amount: 240, unit: ml, note: Very cold }
    - { name: cocoa powder, amount: 1, unit: tbsp }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: hot water, amount: 22.5, unit: ml }
    - { name: vanilla extract, amount: 0.25, unit: tsp, isOptional: true }
    - { name: salt, unit: to_taste }
  steps:
    - Mix the cocoa, sugar and a few grains of salt in the glass while they are dry. The sugar grinds out the lumps.
    - Add the hot water and stir to a dark, shiny syrup.
    - Stir in a splash of the milk, then the rest, and finally the vanilla.
  servingTip: It is hard to beat with a peanut butter sandwich after soccer practice.
  info: Cocoa will float on cold milk forever, which is why it is made into a syrup first. A pitcher mixed the night before tastes even smoother, and needs only a stir.
  illustrationSpec:
    colors: ['#B48C6E', '#8E6244']
    texture: creamy
    effects: [straw]

- id: lamington-milkshake
  name: Lamington Milkshake
  sourceId: original
  tags: [Regional, Chocolate, Dessert, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: chocolate ice cream, amount: 200, unit: g }
    - { name: shredded coconut, amount: 2, unit: tbsp, note: Fine }
    - { name: raspberry jam, amount: 1.5, unit: tbsp }
    - { name: vanilla cake, amount: 30, unit: g, note: Plain sponge }
    - { name: milk, amount: 150, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Paint a wide band of the jam around the top of a jar and roll it in the coconut. Spoon the remaining jam inside.
    - Blend the milk, the cake and most of the leftover coconut for 25 seconds.
    - Add the ice cream, blend for 10 seconds and pour it over the jam.
    - Top with whipped cream and the last of the coconut.
  servingTip: Follow a meat pie with it and you have lunch from an Australian country bakery.
  info: A lamington is a cube of sponge cake dipped in chocolate icing and rolled in coconut. Australians argue over whether it should have jam, but in a shake the sharpness is welcome.
  illustrationSpec:
    colors: ['#9C7054', '#744730', '#B42A48']
    texture: speckled
    topping: whipped-cream
    dusting: coconut
    rim: crumbs
    effects: [straw]

- id: nom-yen
  name: Nom Yen
  aliases: [Thai Pink Milk]
  sourceId: traditional
  tags: [Regional, Iced, Sweet, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: sala syrup, amount: 37.5, unit: ml }
    - { name: evaporated milk, amount: 60, unit: ml }
    - { name: sweetened condensed milk, amount: 1, unit: tbsp }
    - { name: hot water, amount: 90, unit: ml }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Stir the condensed milk into the hot water in a cup until it has dissolved.
    - Add the sala syrup and half of the evaporated milk. It will taste too sweet at this stage, and it should.
    - Fill a glass to overflowing with crushed ice and pour the pink milk through it.
    - Drizzle the remaining evaporated milk over the top.
  servingTip: Thai milk cafés serve it in the evening with thick toast, butter and sugar.
  info: The name just means cold milk, and it is what children get at the carts that sell Thai iced tea. The red syrup is named for the snake fruit, though it tastes more like floral cream soda.
  illustrationSpec:
    colors: ['#FFEDEE', '#FBA6BC', '#F77FA2']
    texture: creamy
    ice: crushed
    effects: [straw]
